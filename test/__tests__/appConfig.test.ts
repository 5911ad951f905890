import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { difference, union } from 'es-toolkit';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import { dependencies } from '../../package.json';

interface NativeConfig {
  ios: { infoPlist: InfoPlist };
  android: { manifest: AndroidManifest };
}

/** Returns the native files of a release build, after every config plugin has run. */
function introspectReleaseConfig(): NativeConfig {
  const output = execSync('npx expo config --type introspect --json', {
    encoding: 'utf8',
    env: { ...process.env, APP_VARIANT: 'release', EXPO_OFFLINE: '1' },
  });
  return JSON.parse(output)._internal.modResults;
}

/** Gradle merges these into the app's manifest, so introspection does not list them. */
function listLibraryPermissions(): string[] {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => readFileSync(path, 'utf8').match(/android\.permission\.\w+/g) ?? []);
}

function listMergedPermissions({ manifest }: AndroidManifest): string[] {
  const entries = (manifest['uses-permission'] ?? []).map((element) => element.$);
  const names = entries.map((entry) => entry['android:name']);
  const blockedNames = entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  return difference(union(names, listLibraryPermissions()), blockedNames).sort();
}

describe('release configuration', () => {
  const { ios, android } = introspectReleaseConfig();

  it('declares only camera and photo library usage on iOS', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('declares only camera, photo library and haptics permissions on Android', () => {
    expect(listMergedPermissions(android.manifest)).toEqual([
      'android.permission.CAMERA',
      'android.permission.READ_EXTERNAL_STORAGE',
      // Up to Android 12, expo-image-picker reports library access as denied without this one.
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('disables Android backup', () => {
    const [application] = android.manifest.manifest.application ?? [];

    expect(application?.$['android:allowBackup']).toBe('false');
  });
});
