import { MINUTE_MS, coarsePosition } from '@local-chess/domain';
import * as Location from 'expo-location';

const FIX_TIMEOUT_MS = 15_000;

/** One reading, blurred to about a kilometre. Null when it is refused or cannot be had. */
export async function currentPosition() {
  let timer;
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return null;
    const fix = await Promise.race([
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low, maximumAge: MINUTE_MS }),
      new Promise((resolve) => {
        timer = setTimeout(resolve, FIX_TIMEOUT_MS, null);
      }),
    ]);
    return fix && coarsePosition({ lat: fix.coords.latitude, lng: fix.coords.longitude });
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}
