import { Linking, Platform } from 'react-native';
import { expo } from '../../../app.json';

// Apple gives an app its address when it is first listed. Without one, the store opens at its front page.
const appStoreUrl = process.env.EXPO_PUBLIC_APP_STORE_URL ?? 'itms-apps://apps.apple.com';
const playStoreUrl = `https://play.google.com/store/apps/details?id=${expo.android.package}`;

export async function openAppStore(): Promise<void> {
  await Linking.openURL(Platform.OS === 'ios' ? appStoreUrl : playStoreUrl);
}
