import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { Slot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ConfirmationHost, ToastHost } from '../src/components/ui';
import { useConnectionWatch } from '../src/hooks/connection';
import { useStartup } from '../src/hooks/startup';
import { queryClient } from '../src/lib/api/query-client';
import { storedCache } from '../src/lib/api/stored-cache';

export default function RootLayout() {
  const isReady = useStartup();
  useConnectionWatch();
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PersistQueryClientProvider client={queryClient} persistOptions={storedCache}>
          <StatusBar style="dark" />
          <Slot />
          <ConfirmationHost />
          <ToastHost />
        </PersistQueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
