import {
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import type { Permissions } from '../types';

/** `granted` is also true for limited library access on iOS, and always from Android 13. */
export const permissions: Permissions = {
  async requestAccess(source) {
    const requestPermission =
      source === 'camera' ? requestCameraPermissionsAsync : requestMediaLibraryPermissionsAsync;
    return (await requestPermission()).granted;
  },

  async hasAccess(source) {
    const getPermission =
      source === 'camera' ? getCameraPermissionsAsync : getMediaLibraryPermissionsAsync;
    return (await getPermission()).granted;
  },

  openSystemSettings: () => Linking.openSettings(),
};
