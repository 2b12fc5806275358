import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { http } from '../lib/api/client';
import { useDevice, type Device } from '../lib/device';
import { restoreSession } from '../lib/session';
import { usePreferences } from '../stores/preferences';
import { restoreStampAttempts } from '../stores/stamp-attempts';

const bundledFonts = {
  PlusJakartaSans_400Regular,
  PlusJakartaSans_500Medium,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
  ...Ionicons.font,
};

void SplashScreen.preventAutoHideAsync();

async function start(device: Device) {
  http.defaults.baseURL = device.apiUrl;
  await Promise.all([
    loadAsync(bundledFonts),
    usePreferences.persist.rehydrate(),
    restoreStampAttempts(),
    restoreSession(device.tokenStorage),
  ]);
}

/** Holds the splash screen until the fonts, the preferences and the session are loaded. */
export function useStartup(): boolean {
  const device = useDevice();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void start(device).finally(() => {
      setIsReady(true);
      SplashScreen.hide();
    });
  }, [device]);
  return isReady;
}
