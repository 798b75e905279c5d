import type { Dispatch } from '@reduxjs/toolkit';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import { appForegrounded, connectivityChanged } from './freshnessSlice';

/** Dispatches connectivity and foreground changes until the returned function is called. */
export function watchDevice(dispatch: Dispatch): () => void {
  function reportNetworkState({ isConnected }: NetworkState): void {
    dispatch(connectivityChanged(isConnected !== false));
  }

  void getNetworkStateAsync().then(reportNetworkState);
  const networkSubscription = addNetworkStateListener(reportNetworkState);
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status !== 'active') return;
    dispatch(appForegrounded());
    // A suspended app receives no network events.
    void getNetworkStateAsync().then(reportNetworkState);
  });

  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}
