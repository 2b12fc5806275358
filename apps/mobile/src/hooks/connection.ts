import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { http } from '../lib/api/client';
import { useDevice } from '../lib/device';
import { useConnection, useIsOffline } from '../stores/offline';

const probeInterval = 3000;

/** The client's interceptor records how it ends. It gives up before the next, so that probes can't pile up. */
const probeServer = () => void http.get('/health', { timeout: probeInterval }).catch(() => undefined);

function onAppStateChange(notify: () => void) {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

export const useIsInForeground = () =>
  useSyncExternalStore(onAppStateChange, () => AppState.currentState !== 'background');

/** Keeps the offline state true, and has screens read again on reconnecting or coming to the front. */
export function useConnectionWatch() {
  const { apiUrl, watchNetwork } = useDevice();
  const isOffline = useIsOffline();
  const isInForeground = useIsInForeground();
  const isServerMissing = useConnection((connection) => connection.hasNetwork && !connection.serverAnswers);

  useEffect(
    () => watchNetwork(apiUrl, (hasNetwork) => useConnection.setState({ hasNetwork })),
    [apiUrl, watchNetwork],
  );
  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);
  useEffect(() => focusManager.setFocused(isInForeground), [isInForeground]);

  useEffect(() => {
    if (!isServerMissing || !isInForeground) return;
    const timer = setInterval(probeServer, probeInterval);
    return () => clearInterval(timer);
  }, [isServerMissing, isInForeground]);
}
