import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { openBrowserAsync } from 'expo-web-browser';

import { openDeviceRepository } from './database/deviceRepository';
import { captureView } from './device/captureView';
import { downscaleImage } from './device/downscaleImage';
import { fileStore } from './device/fileStore';
import { permissions } from './device/permissions';
import { pickImage } from './device/pickImage';
import type { Services } from './types';

export const deviceServices: Services = {
  locale: getLocales()[0],
  fileStore,
  permissions,
  openRepository: openDeviceRepository,
  createId: randomUUID,
  async openLink(url) {
    await openBrowserAsync(url);
  },
  pickImage,
  downscaleImage,
  captureView,
};
