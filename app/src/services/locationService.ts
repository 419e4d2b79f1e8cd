import * as Location from 'expo-location';
import { Platform } from 'react-native';

const POSITION_TIMEOUT_MS = 10_000;

function applyTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, POSITION_TIMEOUT_MS);
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Resolves to null when the permission is denied or no position arrives in `POSITION_TIMEOUT_MS`. */
export async function getApproximatePosition(): Promise<{ lat: number; lng: number } | null> {
  try {
    const permissionRequest = Location.requestForegroundPermissionsAsync();
    // In a browser the permission request itself waits for a position.
    const { granted } = await (Platform.OS === 'web'
      ? applyTimeout(permissionRequest)
      : permissionRequest);
    if (!granted) return null;
    const { coords } = await applyTimeout(
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }),
    );
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
}
