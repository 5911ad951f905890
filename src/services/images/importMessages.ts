import { MAX_SOURCE_IMAGE_MEGABYTES, MAX_SOURCE_IMAGE_MEGAPIXELS } from '@/domain/limits';

export const IMPORT_MESSAGES = {
  tooManyBytes: `This file is too large. The limit is ${MAX_SOURCE_IMAGE_MEGABYTES} MB.`,
  tooManyPixels: `This image is too large. The limit is ${MAX_SOURCE_IMAGE_MEGAPIXELS} megapixels.`,
  truncated: "This image can't be opened because the file is incomplete. Try another copy.",
  damaged:
    "This image can't be opened. It may be damaged or in an unsupported format. Try another JPEG or PNG.",
  notAnImage: "This file can't be opened as an image. Try a JPEG or PNG.",
  libraryFailure: "This file can't be opened as an image. Try a JPEG or PNG saved on this device.",
  cameraFailure: "The camera couldn't take a photo. Try again, or choose one from your library.",
  pickerBusy:
    "An earlier image is still loading. If it doesn't appear, close Planstead fully and open it again.",
  storageFull: "Your device's storage is full. Free up some space and try again.",
  storeFailure: "Couldn't save the image. Try again.",
};
