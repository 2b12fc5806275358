import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { pickedFileAt, type PickedFile } from './picked-file';

export async function pickPhoto(): Promise<PickedFile | 'denied' | 'cancelled'> {
  const permission = await ImagePicker.requestMediaLibraryPermissionsAsync();
  if (!permission.granted) return 'denied';

  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    quality: 0.8,
    // Has an iPhone hand over JPEG in place of HEIC.
    preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  if (!assets?.[0]) return 'cancelled';

  // The picker describes the original; the copy that it made can be smaller and of another type.
  const copy = new File(assets[0].uri);
  return pickedFileAt(copy.uri, copy);
}
