import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { Slot, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Recovery } from '../src/components/auth/Recovery';
import { UpdateNeeded } from '../src/components/auth/UpdateNeeded';
import { ConfirmationHost, ToastHost } from '../src/components/ui';
import { useConnectionWatch } from '../src/hooks/connection';
import { useStartup } from '../src/hooks/startup';
import { queryClient } from '../src/lib/api/query-client';
import { storedCache } from '../src/lib/api/stored-cache';
import { useConnection } from '../src/stores/offline';

function AppFrame({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="dark" />
        {children}
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <AppFrame>
      <Recovery retry={retry} />
    </AppFrame>
  );
}

export default function RootLayout() {
  const isReady = useStartup();
  const isAppOutdated = useConnection((connection) => connection.isAppOutdated);
  useConnectionWatch();
  if (!isReady) return null;

  return (
    <AppFrame>
      <PersistQueryClientProvider client={queryClient} persistOptions={storedCache}>
        {isAppOutdated ? <UpdateNeeded /> : <Slot />}
        <ConfirmationHost />
        <ToastHost />
      </PersistQueryClientProvider>
    </AppFrame>
  );
}
