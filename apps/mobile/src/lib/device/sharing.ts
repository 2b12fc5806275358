import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function sharePicture(name: string, base64Png: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  // react-native-svg breaks its base64 into lines.
  file.write(base64Png.replace(/\s/g, ''), { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
}
