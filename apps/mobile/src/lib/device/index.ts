import { createContext, useContext } from 'react';
import { Linking } from 'react-native';
import { apiPushSender } from '../push-sender';
import { apiSubscriptionSource } from '../subscription-source';
import { openAppStore } from './app-store';
import { QrCamera, askForCamera } from './camera';
import { playChime } from './chime';
import { documents } from './documents';
import { watchNetwork } from './network';
import { pickPhoto } from './photos';
import { sharePicture } from './sharing';
import { secureTokenStorage } from './token-storage';
import { WallClockPicker } from './wall-clock-picker';

/** Whatever touches the phone or a replaceable service. Another entry point can hand in its own. */
export const phone = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  tokenStorage: secureTokenStorage,
  watchNetwork,
  QrCamera,
  askForCamera,
  WallClockPicker,
  pickPhoto,
  sharePicture,
  documents,
  playChime,
  pushSender: apiPushSender,
  subscriptionSource: apiSubscriptionSource,
  call: async (phoneNumber: string) => void (await Linking.openURL(`tel:${phoneNumber}`)),
  openAppStore,
  openSettings: () => Linking.openSettings(),
};
export type Device = typeof phone;

export const DeviceContext = createContext(phone);
export const useDevice = () => useContext(DeviceContext);
