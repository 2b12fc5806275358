import { Camera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

let hasPrompted = false;

/** Prompts once a launch: on Android the prompt itself sends the app to the background and back. */
export async function askForCamera(): Promise<boolean> {
  const permission = hasPrompted
    ? Camera.getCameraPermissionsAsync()
    : Camera.requestCameraPermissionsAsync();
  hasPrompted = true;
  return (await permission).granted;
}

export interface QrCameraProps {
  torch: boolean;
  /** Called many times a second while a code is in view. */
  onCode: (code: string) => void;
}

export function QrCamera({ torch, onCode }: QrCameraProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onCode(data)}
    />
  );
}
