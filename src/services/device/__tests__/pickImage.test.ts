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

  it('returns null when the user cancels after a pick that failed', async () => {
    launchPicker.mockRejectedValueOnce(new Error('copy failed'));
    launchPicker.mockResolvedValue({ canceled: true, assets: null });
    await expect(pickImage(source)).rejects.toThrow('copy failed');

    expect(await pickImage(source)).toBeNull();
  });

  describe('while an earlier pick is pending', () => {
    let resolveEarlierPick;

    beforeEach(() => {
      launchPicker.mockReturnValueOnce(new Promise((resolve) => (resolveEarlierPick = resolve)));
      void pickImage(source);
    });

    afterEach(() => resolveEarlierPick({ canceled: false, assets: [ASSET] }));

    it('names the cause when Android cancels the new pick', async () => {
      launchPicker.mockResolvedValue({ canceled: true, assets: null });

      await expect(pickImage(source)).rejects.toThrow('An earlier image is still loading');
    });

    it('returns the asset when iOS completes the new pick', async () => {
      launchPicker.mockResolvedValue({ canceled: false, assets: [ASSET] });

      expect(await pickImage(source)).toEqual(ASSET);
    });
  });
});
