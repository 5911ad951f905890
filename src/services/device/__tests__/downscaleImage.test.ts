import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';

import { downscaleImage } from '../downscaleImage';

jest.mock('expo-image', () => ({
  Image: { loadAsync: jest.fn(async () => mockDecoded), clearDiskCache: jest.fn(async () => true) },
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn(() => mockContext) },
}));

const PICKED_URI = 'file:///cache/ImagePicker/photo.jpeg';
const SMALL_IMAGE = { uri: PICKED_URI, width: 842, height: 569 };
const LARGE_IMAGE = { uri: PICKED_URI, width: 7218, height: 7973 };
const SAVED_IMAGE = { uri: 'file:///cache/ImageManipulator/output', width: 3708, height: 4096 };

const mockDecoded = { width: 0, height: 0, isAnimated: false, release: jest.fn() };
const mockRendered = { saveAsync: jest.fn(async () => SAVED_IMAGE), release: jest.fn() };
const mockContext = {
  resize: jest.fn(),
  renderAsync: jest.fn(async () => mockRendered),
  release: jest.fn(),
};

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(mockDecoded, { width: 3708, height: 4096, isAnimated: false });
});

describe('downscaleImage', () => {
  it('returns the URI and size of the encoded file', async () => {
    expect(await downscaleImage(LARGE_IMAGE, 'png')).toEqual(SAVED_IMAGE);
  });

  it.each(['jpeg', 'png'] as const)('saves in the %s format', async (encoding) => {
    await downscaleImage(SMALL_IMAGE, encoding);

    expect(mockRendered.saveAsync).toHaveBeenCalledWith(
      expect.objectContaining({ format: encoding }),
    );
  });

  it('passes a small image by URI, without resizing it', async () => {
    await downscaleImage(SMALL_IMAGE, 'jpeg');

    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(PICKED_URI);
    expect(mockContext.resize).not.toHaveBeenCalled();
  });

  it.each([
    ['a large image', LARGE_IMAGE],
    ['an image whose size iOS reports as 0', { uri: PICKED_URI, width: 0, height: 0 }],
    ['an image whose size Android reports as -1', { uri: PICKED_URI, width: -1, height: -1 }],
  ])('decodes %s at no more than 4096 pixels a side', async (_description, image) => {
    await downscaleImage(image, 'jpeg');

    expect(Image.loadAsync).toHaveBeenCalledWith(PICKED_URI, { maxWidth: 4096, maxHeight: 4096 });
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(mockDecoded);
  });

  it('does not resize an image that the decoder has already reduced', async () => {
    await downscaleImage(LARGE_IMAGE, 'jpeg');

    expect(mockContext.resize).not.toHaveBeenCalled();
  });

  it('resizes when the decoder ignores the maximum size', async () => {
    Object.assign(mockDecoded, { width: 7218, height: 7973 });

    await downscaleImage(LARGE_IMAGE, 'jpeg');

    expect(mockContext.resize).toHaveBeenCalledWith({ width: 3708, height: 4096 });
  });

  it('passes an animation by URI', async () => {
    mockDecoded.isAnimated = true;

    await downscaleImage(LARGE_IMAGE, 'png');

    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(PICKED_URI);
  });

  it('resizes a large animation', async () => {
    mockDecoded.isAnimated = true;

    await downscaleImage(LARGE_IMAGE, 'png');

    expect(mockContext.resize).toHaveBeenCalledWith({ width: 3708, height: 4096 });
  });

  it("removes the decoder's copy from the disk cache", async () => {
    await downscaleImage(LARGE_IMAGE, 'jpeg');

    expect(Image.clearDiskCache).toHaveBeenCalled();
  });

  it('releases every native object when saving fails', async () => {
    mockRendered.saveAsync.mockRejectedValueOnce(new Error('disk full'));

    await expect(downscaleImage(LARGE_IMAGE, 'jpeg')).rejects.toThrow('disk full');

    expect(mockDecoded.release).toHaveBeenCalledTimes(1);
    expect(mockContext.release).toHaveBeenCalledTimes(1);
    expect(mockRendered.release).toHaveBeenCalledTimes(1);
  });
});
