import { createContext, useContext } from 'react';

/**
 * Brings notifications to this device.
 *
 * @typedef {object} PushChannel
 * @property {() => Promise<void>} register Stores the device's token for the signed-in user.
 * @property {(listener: (notification: object) => void) => () => void} onMessage Calls back with
 *   each new notification, as the API lists it. Returns a function that stops listening.
 */

const ServicesContext = createContext({});

/** The entry point wraps the app in this, with `value={{ pushChannel, paymentGateway }}`. */
export const ServicesProvider = ServicesContext.Provider;

/** What the entry point handed in. The app works without either. */
export const useServices = () => useContext(ServicesContext);
