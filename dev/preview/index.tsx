import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { DeviceContext } from '../../apps/mobile/src/lib/device';
import { browser } from './browser-device';
import './preview.css';

const routes = require.context('../../apps/mobile/app');

function Preview() {
  return (
    <DeviceContext value={browser}>
      <ExpoRoot context={routes} />
    </DeviceContext>
  );
}

registerRootComponent(Preview);
