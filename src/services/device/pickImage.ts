import {
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
} from 'expo-image-picker';

import { UserFacingError } from '@/domain/errors';

import { IMPORT_MESSAGES } from '../images/importMessages';
import type { ImageSource, TemporaryImage } from '../types';

/** With these the picker copies the original file. Other values make it decode the whole photo. */
const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  allowsEditing: false,
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};

let pendingPickCount = 0;

export async function pickImage(source: ImageSource): Promise<TemporaryImage | null> {
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  pendingPickCount += 1;
  const { assets } = await launchPicker(PICKER_OPTIONS).finally(() => (pendingPickCount -= 1));
  const asset = assets?.[0];
  // While a pick is pending, Android reports each new one as cancelled without opening the picker.
  // A pick stays pending until the process ends if the activity is destroyed during it.
  if (!asset && pendingPickCount > 0) throw new UserFacingError(IMPORT_MESSAGES.pickerBusy);
  return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : null;
}
