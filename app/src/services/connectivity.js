import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { serverUrl } from './serverAddress';

let isWatching = false;

/** Makes "online" mean that our server answers. Returns a function that stops watching. */
export function watchConnectivity() {
  // NetInfo's own probe goes to a third party, and must be redirected before anyone subscribes.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl()}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    reachabilityShortTimeout: 2000,
    useNativeReachability: false,
  });
  const stopNetwork = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    // Null means that a probe is under way, so the last verdict stands.
    else if (typeof isInternetReachable === 'boolean') onlineManager.setOnline(isInternetReachable);
  });
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  isWatching = true;

  return () => {
    isWatching = false;
    stopNetwork();
    appState?.remove();
  };
}

/** Probes now, since after a failed call the next routine probe may be a minute away. */
export function recheckConnectivity() {
  if (isWatching && onlineManager.isOnline()) NetInfo.refresh();
}
