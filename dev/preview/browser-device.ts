import { subscriptionStatuses } from '@mohur/contract';
import { phone, type Device } from '../../apps/mobile/src/lib/device';
import { createFakePushSender, pushOutcomes } from '../fake-push-sender';
import { fakeSubscriptionSource } from '../fake-subscription';
import { BrowserClockPicker } from './BrowserClockPicker';
import { PasteCamera } from './PasteCamera';
import { browserDocuments } from './browser-documents';
import { download } from './download';
import { pickFile } from './pick-file';

/** Set from the browser's console or by a journey, such as `localStorage['preview.camera'] = 'denied'`. */
const setting = (name: string) => localStorage.getItem(`preview.${name}`);

function watchNetwork(_apiUrl: string, onChange: (hasNetwork: boolean) => void) {
  const listeners = new AbortController();
  window.addEventListener('online', () => onChange(true), listeners);
  window.addEventListener('offline', () => onChange(false), listeners);
  return () => listeners.abort();
}

const fakePushOutcome = pushOutcomes.find((outcome) => outcome === setting('push'));
const fakeSubscription = subscriptionStatuses.find((status) => status === setting('subscription'));

export const browser: Device = {
  ...phone,
  apiUrl: setting('apiUrl') ?? phone.apiUrl,
  tokenStorage: {
    read: async () => JSON.parse(setting('tokens') ?? 'null'),
    write: async (tokens) => localStorage.setItem('preview.tokens', JSON.stringify(tokens)),
  },
  watchNetwork,
  QrCamera: PasteCamera,
  askForCamera: async () => setting('camera') !== 'denied',
  WallClockPicker: BrowserClockPicker,
  pickPhoto: async () => (setting('photos') === 'denied' ? 'denied' : pickFile('image/*')),
  // A browser refuses to play sound before the page has been touched.
  playChime: async () => (navigator.userActivation.hasBeenActive ? phone.playChime() : undefined),
  documents: browserDocuments,
  sharePicture: async (name, base64Png) => download(name, `data:image/png;base64,${base64Png}`),
  pushSender: fakePushOutcome ? createFakePushSender(fakePushOutcome) : phone.pushSender,
  subscriptionSource: fakeSubscription ? fakeSubscriptionSource(fakeSubscription) : phone.subscriptionSource,
  openSettings: async () => window.alert('A phone opens its Settings here.'),
};
