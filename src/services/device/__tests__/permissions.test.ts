import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import { permissions } from '../permissions';

jest.mock('expo-image-picker');

const picker = jest.mocked(ImagePicker);

function createResponse(granted: boolean) {
  const { GRANTED, DENIED } = ImagePicker.PermissionStatus;
  return {
    granted,
    status: granted ? GRANTED : DENIED,
    canAskAgain: false,
    expires: 'never',
  } as const;
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe.each([
  {
    source: 'library',
    requestPermission: picker.requestMediaLibraryPermissionsAsync,
    getPermission: picker.getMediaLibraryPermissionsAsync,
  },
  {
    source: 'camera',
    requestPermission: picker.requestCameraPermissionsAsync,
    getPermission: picker.getCameraPermissionsAsync,
  },
] as const)('permissions for the $source', ({ source, requestPermission, getPermission }) => {
  it.each([true, false])('returns granted = %s from a request', async (isGranted) => {
    requestPermission.mockResolvedValueOnce(createResponse(isGranted));

    expect(await permissions.requestAccess(source)).toBe(isGranted);
  });

  it('checks access without prompting', async () => {
    getPermission.mockResolvedValueOnce(createResponse(true));

    expect(await permissions.hasAccess(source)).toBe(true);
    expect(requestPermission).not.toHaveBeenCalled();
  });
});

describe('permissions', () => {
  it('treats limited library access as granted', async () => {
    picker.requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({
      ...createResponse(true),
      accessPrivileges: 'limited',
    });

    expect(await permissions.requestAccess('library')).toBe(true);
  });

  it("opens the app's page in the system settings", async () => {
    await permissions.openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
