import { useServices } from '../../contexts/Services';

/**
 * The store's billing, which the entry point hands in as `paymentGateway`.
 *
 * @typedef {object} PaymentGateway
 * @property {(months: number, order: StoreOrder) => Promise<'succeeded' | 'failed' | 'pending'>} start
 *   Opens the store's sheet. It has succeeded once the purchase is delivered, and has failed only if
 *   no money was taken. Anything else is pending.
 * @property {(deliver: (purchase: Purchase) => Promise<unknown>) => () => void} onPurchase Hands
 *   `deliver` each unfinished purchase, those of earlier launches first, and finishes it with the
 *   store only once `deliver` resolves. Returns a function that stops listening.
 */

/**
 * @typedef {object} StoreOrder
 * @property {string} paymentId The purchase's `appAccountToken` or `obfuscatedExternalAccountId`.
 * @property {string} productId
 * @property {'card' | 'wallet'} method
 */

/**
 * @typedef {object} Purchase
 * @property {string} paymentId
 * @property {'app_store' | 'play_store'} store
 * @property {string} token The App Store's transaction id, or Google Play's purchase token.
 */

/** @returns {PaymentGateway | undefined} */
export const usePaymentGateway = () => useServices().paymentGateway;
