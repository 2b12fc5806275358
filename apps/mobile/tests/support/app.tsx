import { renderRouter } from 'expo-router/testing-library';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, configure, screen } from '@testing-library/react-native';
import { queryClient } from '../../src/lib/api/query-client';
import { DeviceContext } from '../../src/lib/device';
import { endSession, keepMembership } from '../../src/lib/session';
import { answerQuestion } from '../../src/stores/confirmation';
import { useConnection } from '../../src/stores/offline';
import { usePreferences } from '../../src/stores/preferences';
import { useSession } from '../../src/stores/session';
import { useStampAttempts } from '../../src/stores/stamp-attempts';
import { useToast } from '../../src/stores/toast';
import { createFakeDevice } from './fake-device';

configure({ asyncUtilTimeout: 15_000 });

// Otherwise a record kept after its test has ended starts a week-long timer, and Jest never exits.
queryClient.setQueryDefaults([], { gcTime: Infinity });

async function quitApp() {
  await cleanupAsync();
  answerQuestion(false);
  queryClient.clear();
  for (const store of [useSession, useConnection, useToast, useStampAttempts])
    store.setState(store.getInitialState(), true);
}

async function launchApp(device, path) {
  const wrapper = ({ children }) => <DeviceContext value={device}>{children}</DeviceContext>;
  renderRouter(join(__dirname, '../../app'), { initialUrl: path, wrapper });
  jest.useRealTimers();
  await screen.findAllByRole('heading');
}

afterEach(async () => {
  await quitApp();
  usePreferences.setState({ language: 'en', branchId: null, reportBranchId: null });
  // Calls off the answers and the cache write still on their way, which would reach the next test.
  await endSession('signedOut');
  await AsyncStorage.clear();
});

/** Starts the real app at `path`, signed in as `member` unless that is null. */
export async function openApp(member, path = '/', deviceOverrides = {}) {
  const { accessToken, refreshToken, ...membership } = member?.session ?? {};
  if (member) await keepMembership(membership);
  const phone = createFakeDevice(member && { accessToken, refreshToken }, deviceOverrides);
  await launchApp(phone.device, path);

  /** A cold start: memory is gone, and storage stays. */
  async function restart(nextPath = '/') {
    await quitApp();
    return launchApp(phone.device, nextPath);
  }
  return { ...phone, restart };
}
