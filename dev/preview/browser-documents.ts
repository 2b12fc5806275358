import type { Device } from '../../apps/mobile/src/lib/device';
import { pickFile } from './pick-file';

export const browserDocuments: Device['documents'] = {
  pickSpreadsheet: () => pickFile('.csv,.tsv,.txt,.xlsx'),

  async shareCsv(name, { url, headers }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`The download got ${response.status}.`);
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), { download: name, href }).click();
  },
};
