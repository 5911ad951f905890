import { UserFacingError } from '@/domain/errors';
import { createFakeServices, type FakeServices } from '@test/fakeServices';
import { readTestImage } from '@test/imageFiles';

import type { ImageSource } from '../../types';
import { importImageFile } from '../importImageFile';

const JPEG = readTestImage('opaque.jpg');
const HEIC = readTestImage('opaque.heic');

/** Returns a PNG whose header declares the given size. */
function createPng(width: number, height: number) {
  const bytes = Buffer.from(readTestImage('opaque.png'));
  bytes.writeUInt32BE(width, 16);
  bytes.writeUInt32BE(height, 20);
  return bytes;
}

/** Returns services whose picker delivers `bytes` and reports the given size. */
function createServices({ bytes = JPEG, width = 800, height = 400 } = {}) {
  const services = createFakeServices();
  jest.mocked(services.pickImage).mockImplementation(async () => ({
    uri: services.fileStore.createTemporaryFile(bytes),
    width,
    height,
  }));
  return services;
}

function runImport(services: FakeServices, source: ImageSource = 'library') {
  return importImageFile(services, source, { onPick: jest.fn(), onBeforeStore: jest.fn() });
}

const FAILURES = [
  {
    step: 'picking',
    message: /can't be opened as an image/,
    injectFailure: ({ pickImage }: FakeServices) =>
      jest.mocked(pickImage).mockRejectedValue(new Error('copy failed')),
  },
  {
    step: 'decoding',
    message: /may be damaged/,
    injectFailure: ({ downscaleImage }: FakeServices) =>
      jest.mocked(downscaleImage).mockRejectedValue(new Error('decode failed')),
  },
  {
    step: 'encoding, silently,',
    message: /Couldn't save the image/,
    injectFailure: ({ downscaleImage, fileStore }: FakeServices) =>
      jest.mocked(downscaleImage).mockImplementation(async (image) => ({
        ...image,
        uri: fileStore.createTemporaryFile(JPEG.subarray(0, -20)),
      })),
  },
  {
    step: 'storing, halfway,',
    message: /Couldn't save the image/,
    injectFailure: ({ fileStore }: FakeServices) =>
      jest.spyOn(fileStore, 'storeFile').mockImplementation(async (_uri, path) => {
        fileStore.storedFiles.set(path, JPEG.subarray(0, 100));
        throw new Error('write failed');
      }),
  },
];

describe('importImageFile', () => {
  it('stores the file and returns its relative path', async () => {
    const services = createServices();

    const image = await runImport(services);

    expect(image?.imagePath).toMatch(/^images\/[\w-]+\.jpeg$/);
    expect([...services.fileStore.storedFiles.keys()]).toEqual([image?.imagePath]);
  });

  it('returns the size of the downscaled image', async () => {
    const image = await runImport(createServices({ width: 7218, height: 7973 }));

    expect(image).toMatchObject({ naturalWidth: 3708, naturalHeight: 4096 });
  });

  it('deletes its temporary files', async () => {
    const services = createServices();

    await runImport(services);

    expect(services.fileStore.temporaryFiles.size).toBe(0);
  });

  it('succeeds when a temporary file cannot be deleted', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const services = createServices();
    jest.spyOn(services.fileStore, 'deleteTemporaryFile').mockRejectedValue(new Error('busy'));

    expect(await runImport(services)).not.toBeNull();
  });

  it('returns null when the picker is cancelled', async () => {
    const services = createFakeServices({ pickImage: async () => null });

    expect(await runImport(services)).toBeNull();
  });

  it.each([
    ['opaque.heic', 'jpeg'],
    ['transparent.webp', 'png'],
    ['opaque.bmp', 'png'],
  ])('encodes %s as %s', async (fileName, expectedEncoding) => {
    const services = createServices({ bytes: readTestImage(fileName) });

    await runImport(services);

    expect(services.downscaleImage).toHaveBeenCalledWith(expect.anything(), expectedEncoding);
  });

  it('accepts exactly 250 megapixels', async () => {
    expect(await runImport(createServices({ bytes: createPng(20_000, 12_500) }))).not.toBeNull();
  });

  it.each([
    {
      input: 'a huge HEIC',
      cause: '250 megapixels',
      picked: { bytes: HEIC, width: 20_000, height: 12_501 },
    },
    {
      input: 'a huge PNG that the picker could not measure',
      cause: '250 megapixels',
      picked: { bytes: createPng(30_000, 30_000), width: 0, height: 0 },
    },
    { input: 'a huge file', cause: '100 MB', picked: { bytes: new Uint8Array(100_000_001) } },
    { input: 'a truncated JPEG', cause: 'incomplete', picked: { bytes: JPEG.subarray(0, -20) } },
  ])('refuses $input before decoding, with "$cause"', async ({ cause, picked }) => {
    const services = createServices(picked);

    const result = runImport(services);

    await expect(result).rejects.toBeInstanceOf(UserFacingError);
    await expect(result).rejects.toThrow(cause);
    expect(services.downscaleImage).not.toHaveBeenCalled();
  });

  it('reports an undecodable file of unknown format as not an image', async () => {
    const services = createServices({ bytes: Buffer.from('%PDF-1.7'), width: 0, height: 0 });
    jest.mocked(services.downscaleImage).mockRejectedValue(new Error('decode failed'));

    await expect(runImport(services)).rejects.toThrow("can't be opened as an image");
  });

  it('names the camera when it cannot be launched', async () => {
    const services = createServices();
    jest.mocked(services.pickImage).mockRejectedValue(new Error('no camera'));

    await expect(runImport(services, 'camera')).rejects.toThrow('camera');
  });

  it("keeps the picker's own message for the user", async () => {
    const services = createServices();
    const error = new UserFacingError('An earlier image is still loading.');
    jest.mocked(services.pickImage).mockRejectedValue(error);

    await expect(runImport(services)).rejects.toBe(error);
  });
});

describe.each(FAILURES)('importImageFile when $step fails', ({ message, injectFailure }) => {
  it('names the cause', async () => {
    const services = createServices();
    injectFailure(services);

    await expect(runImport(services)).rejects.toThrow(message);
  });

  it('reports full storage if no space is available', async () => {
    const services = createServices();
    injectFailure(services);
    jest.spyOn(services.fileStore, 'getAvailableByteCount').mockResolvedValue(0);

    await expect(runImport(services)).rejects.toThrow('storage is full');
  });

  it('leaves no stored or temporary file', async () => {
    const services = createServices();
    injectFailure(services);

    await expect(runImport(services)).rejects.toThrow();

    expect(services.fileStore.storedFiles.size).toBe(0);
    expect(services.fileStore.temporaryFiles.size).toBe(0);
  });
});
