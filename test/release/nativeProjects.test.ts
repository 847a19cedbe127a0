import { cpSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';
import plist from 'plist';

import { BUILD_TIMEOUT_MS, runExpo } from './expoCli';

// Prebuild rewrites package.json, so it runs on a copy, which resolves packages from the root.
const PROJECT_DIRECTORY = 'build/prebuild';

async function readAndroidManifest() {
  const manifestPath = path.join(PROJECT_DIRECTORY, 'android/app/src/main/AndroidManifest.xml');
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

function readInfoPlist() {
  return plist.parse(readFileSync(path.join(PROJECT_DIRECTORY, 'ios/Banksia/Info.plist'), 'utf8'));
}

beforeAll(async () => {
  rmSync(PROJECT_DIRECTORY, { recursive: true, force: true });
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(name, path.join(PROJECT_DIRECTORY, name), { recursive: true });
  }
  await runExpo(['prebuild', PROJECT_DIRECTORY, '--no-install']);
}, BUILD_TIMEOUT_MS);

describe('the Android release manifest', () => {
  it('declares only the permissions in use', async () => {
    const manifest = await readAndroidManifest();

    const permissions = manifest['uses-permission']
      .filter((element) => element.$['tools:node'] !== 'remove')
      .map((element) => element.$['android:name'].replace('android.permission.', ''));

    expect(permissions).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
      // expo-image-picker requires it to open the camera before Android 10.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it.each(['android:usesCleartextTraffic', 'android:allowBackup'])(
    'disables %s',
    async (attribute) => {
      const manifest = await readAndroidManifest();

      expect(manifest.application[0].$[attribute]).toBe('false');
    },
  );

  it('limits device-to-device transfer with the secure store rules', async () => {
    const manifest = await readAndroidManifest();

    expect(manifest.application[0].$['android:dataExtractionRules']).toBe(
      '@xml/secure_store_data_extraction_rules',
    );
  });
});

describe('the iOS Info.plist', () => {
  it('has a purpose string for each permission in use, and for no other', () => {
    const purposes = Object.entries(readInfoPlist()).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(purposes)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Banksia /),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Banksia /),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Banksia /),
      // A build phase of expo-dev-launcher removes this key from release builds.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher /),
    });
  });

  it('disallows arbitrary cleartext loads', () => {
    expect(readInfoPlist().NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});
