import {
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
} from 'expo-image-picker';

import type { ImageSource, TemporaryImage } from '../types';

/** With these the picker copies the original file. Other values make it decode the whole photo. */
const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  allowsEditing: false,
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};

export async function pickImage(source: ImageSource): Promise<TemporaryImage | null> {
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launchPicker(PICKER_OPTIONS);
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : null;
}
