import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Download } from '../api/client';
import { pickedFileAt, type PickedFile } from './picked-file';

// Android's file providers disagree about what a CSV file is.
const spreadsheetTypes = [
  'text/*',
  'text/csv',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

async function pickSpreadsheet(): Promise<PickedFile | 'cancelled'> {
  const { assets } = await getDocumentAsync({ type: spreadsheetTypes });
  if (!assets?.[0]) return 'cancelled';
  const { uri, name, mimeType, size } = assets[0];
  return pickedFileAt(uri, { name, type: mimeType ?? 'application/octet-stream', size: size ?? 0 });
}

async function shareCsv(name: string, { url, headers }: Download): Promise<void> {
  const file = await File.downloadFileAsync(url, new File(Paths.cache, name), { headers, idempotent: true });
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export const documents = { pickSpreadsheet, shareCsv };
