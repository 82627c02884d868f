import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { AppError } from '../../lib/errors';

// In an underground car park the phone would search for good.
const LONGEST_SEARCH_MS = 15_000;

const searchPosition = () =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(reject, LONGEST_SEARCH_MS);
    // Without `maximumAge`, a browser answers with wherever it was last asked.
    getCurrentPositionAsync({ accuracy: Accuracy.High, maximumAge: 0 })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

/** Where the device is, as `{ lat, lng }`. Rejects with `location_denied` or `location_unknown`. */
export async function findOwnLocation() {
  try {
    const { status } = await requestForegroundPermissionsAsync();
    if (status !== 'granted') throw new AppError('location_denied');
    const { coords } = await searchPosition();
    return { lat: coords.latitude, lng: coords.longitude };
  } catch (error) {
    throw error instanceof AppError ? error : new AppError('location_unknown');
  }
}

/** To about a metre, and with points in every language, as map apps read them. */
export const formatCoordinates = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
