import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Reports connectivity and foreground state to react-query. */
export function observeDeviceState(): void {
  // `isInternetReachable` is ignored: a server on the local network needs no internet access.
  onlineManager.setEventListener((setOnline) => {
    const refreshState = (): void =>
      void getNetworkStateAsync().then(({ isConnected }) => setOnline(isConnected !== false));
    const subscriptions = [
      addNetworkStateListener(({ isConnected }) => setOnline(isConnected !== false)),
      // Network events are not delivered to a suspended app.
      AppState.addEventListener('change', refreshState),
    ];
    refreshState();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  });
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
