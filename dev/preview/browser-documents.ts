import type { Device } from '../../apps/mobile/src/lib/device';
import { download } from './download';
import { pickFile } from './pick-file';

export const browserDocuments: Device['documents'] = {
  pickSpreadsheet: () => pickFile('.csv,.tsv,.txt,.xlsx'),

  async shareCsv(name, { url, headers }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`The download got ${response.status}.`);
    download(name, URL.createObjectURL(await response.blob()));
  },
};
