import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { BackHandler } from 'react-native';
import { DeviceContext } from '../../apps/mobile/src/lib/device';
import { browser } from './browser-device';
import './preview.css';

// A browser has no back button of this kind, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove: () => undefined });

const routes = require.context('../../apps/mobile/app');

function Preview() {
  return (
    <DeviceContext value={browser}>
      <ExpoRoot context={routes} />
    </DeviceContext>
  );
}

registerRootComponent(Preview);
