import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { API_URL } from '@/config/serverUrl';

/** Feeds TanStack Query's online and focus managers. Returns a function that stops it. */
export function startConnectivityMonitor(): () => void {
  // By default NetInfo probes a third-party host.
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityTest: async ({ ok }) => {
      // Android's events report a site's private network as unreachable, whatever the probe found.
      if (ok) onlineManager.setOnline(true);
      return ok;
    },
    useNativeReachability: false,
  });
  const removeNetworkListener = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // isInternetReachable is null while a probe runs, and the last known state then stays.
    if (isConnected === false || isInternetReachable === false) onlineManager.setOnline(false);
    else if (isInternetReachable) onlineManager.setOnline(true);
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    // iOS sends no network events to an app in the background.
    if (appState === 'active') void NetInfo.refresh();
  });
  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
  };
}

/** Probes the API now. While online, NetInfo otherwise probes once a minute. */
export function recheckConnectivity(): void {
  if (onlineManager.isOnline()) void NetInfo.refresh();
}
