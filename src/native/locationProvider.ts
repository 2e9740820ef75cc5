import Geolocation from '@react-native-community/geolocation';
import type { LocationProvider } from '../services/LocationProvider';

/** Includes the time for which the permission prompt is open. */
const TIMEOUT_MS = 30_000;
const MAX_POSITION_AGE_MS = 300_000;
const PERMISSION_DENIED_CODE = 1;

export const locationProvider: LocationProvider = {
  getCoordinates() {
    Geolocation.setRNConfiguration({
      authorizationLevel: 'whenInUse',
      skipPermissionRequests: false,
      enableBackgroundLocationUpdates: false,
    });
    return new Promise(resolve => {
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
        ({ code }) =>
          resolve(code === PERMISSION_DENIED_CODE ? 'locationDenied' : 'locationUnavailable'),
        { enableHighAccuracy: false, timeout: TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
      );
    });
  },
};
