import { act } from '@testing-library/react-native';
import { phone } from '../../src/lib/device';
import { FakeClockPicker } from './pickers';

/** The device parts that the app is handed, with the controls that a test works them by. */
export function createFakeDevice(tokens, overrides) {
  const state = { tokens, hasNetwork: true, onNetworkChange: null, onCode: null };

  const device = {
    ...phone,
    apiUrl: process.env.TEST_API_URL,
    tokenStorage: { read: async () => state.tokens, write: async (next) => void (state.tokens = next) },
    watchNetwork(_apiUrl, onChange) {
      state.onNetworkChange = onChange;
      onChange(state.hasNetwork);
      return () => undefined;
    },
    QrCamera: jest.fn(({ onCode }) => void (state.onCode = onCode)),
    askForCamera: async () => true,
    WallClockPicker: FakeClockPicker,
    pickPhoto: async () => 'cancelled',
    playChime: jest.fn(async () => undefined),
    call: jest.fn(async () => undefined),
    sharePicture: jest.fn(async () => undefined),
    openAppStore: jest.fn(async () => undefined),
    openSettings: jest.fn(async () => undefined),
    ...overrides,
  };

  return {
    device,
    showToCamera: (code) => act(async () => state.onCode(code)),
    setNetwork(hasNetwork) {
      state.hasNetwork = hasNetwork;
      return act(async () => state.onNetworkChange(hasNetwork));
    },
  };
}
