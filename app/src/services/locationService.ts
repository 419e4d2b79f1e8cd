import * as Location from 'expo-location';

const POSITION_TIMEOUT_MS = 10_000;

export interface Position {
  lat: number;
  lng: number;
}

async function requestPosition(): Promise<Position | null> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return null;
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Resolves to null when the permission is denied or no position arrives in `POSITION_TIMEOUT_MS`. */
export function getApproximatePosition(): Promise<Position | null> {
  return new Promise((resolve) => {
    // The timeout includes the permission request, which in a browser also waits for a position.
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    void requestPosition()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
