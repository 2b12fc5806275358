import { createContext, useContext } from 'react';
import { Linking } from 'react-native';
import { QrCamera, askForCamera } from './camera';
import { watchNetwork } from './network';
import { sharePicture } from './sharing';
import { secureTokenStorage } from './token-storage';

/** Whatever touches the phone or a replaceable service. Another entry point can hand in its own. */
export const phone = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  tokenStorage: secureTokenStorage,
  watchNetwork,
  QrCamera,
  askForCamera,
  sharePicture,
  openSettings: () => Linking.openSettings(),
};
export type Device = typeof phone;

export const DeviceContext = createContext(phone);
export const useDevice = () => useContext(DeviceContext);
