import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { API_URL } from './settings';

// While requests are answered, there is no need to ask /health as well.
let inDoubt = false;

export const isOnline = () => onlineManager.isOnline();
export const useOnline = () => useSyncExternalStore(onlineManager.subscribe, isOnline);

/** Offline is having no network, or one that carries nothing. It lasts until /health answers. */
export function watchConnection() {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${API_URL}/health`,
    reachabilityMethod: 'GET',
    reachabilityRequestTimeout: 4000,
    reachabilityShortTimeout: 2000,
    reachabilityShouldRun: () => inDoubt,
    // Even an error has come through the connection.
    reachabilityTest: async () => {
      onlineManager.setOnline(true);
      return true;
    },
  });

  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false || (inDoubt && isInternetReachable === false)) {
      inDoubt = true;
      onlineManager.setOnline(false);
    }
  });
}

/** Called when something got no answer, to find out whether the connection is to blame. */
export function doubtConnection() {
  inDoubt = true;
  if (isOnline()) NetInfo.refresh();
}
