import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { pickImage } from '../pickImage';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const ASSET = { uri: 'file:///cache/ImagePicker/photo.jpeg', width: 4000, height: 3000 };

describe.each([
  { source: 'library', launchPicker: jest.mocked(launchImageLibraryAsync) },
  { source: 'camera', launchPicker: jest.mocked(launchCameraAsync) },
] as const)('pickImage from the $source', ({ source, launchPicker }) => {
  it('returns an asset that has no MIME type or file size', async () => {
    launchPicker.mockResolvedValue({ canceled: false, assets: [ASSET] });

    expect(await pickImage(source)).toEqual(ASSET);
  });

  it('requests the original file, so that the picker does not decode it', async () => {
    launchPicker.mockResolvedValue({ canceled: false, assets: [ASSET] });

    await pickImage(source);

    expect(launchPicker).toHaveBeenLastCalledWith({
      mediaTypes: 'images',
      allowsEditing: false,
      quality: 1,
      preferredAssetRepresentationMode: 'current',
    });
  });

  it('returns null when the user cancels', async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickImage(source)).toBeNull();
  });
});
