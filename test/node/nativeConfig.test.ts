import { COLORS } from '@silkfold/core/theme/tokens';
import { execFileSync } from 'node:child_process';

import { OFFLINE_ENVIRONMENT } from '../../dev/backend/config';
import packageManifest from '../../package.json';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    },
  ),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

describe('the generated Android configuration', () => {
  it.each([
    ['AsyncStorage_db_size_in_MB', '1024'],
    ['expo.camera.barcode-scanner-enabled', 'false'],
  ])('sets the Gradle property %s to %s', (key, value) => {
    expect(android.gradleProperties).toContainEqual({ type: 'property', key, value });
  });

  it('builds expo-camera from source, because the prebuilt library includes ML Kit', () => {
    expect(packageManifest.expo.autolinking.android.buildFromSource).toContain('expo-camera');
  });

  it('opts out of the system backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it.each([
    ['light', android.colors],
    ['dark', android.colorsNight],
  ])('defines colorAccent as the %s primary colour', (colorScheme, { resources }) => {
    expect(resources.color).toContainEqual({
      $: { name: 'colorAccent' },
      _: COLORS[colorScheme].primary,
    });
  });

  it('applies colorAccent to the app theme', () => {
    const theme = android.styles.resources.style.find((style) => style.$.name === 'AppTheme');

    expect(theme.item).toContainEqual({ $: { name: 'colorAccent' }, _: '@color/colorAccent' });
  });

  it('keeps the layout left-to-right in every system language', () => {
    expect(android.strings.resources.string).toContainEqual({
      $: { name: 'ExpoLocalization_supportsRTL', translatable: 'false' },
      _: 'false',
    });
  });

  it('requests only the camera, the network and vibration', () => {
    const permissionNames = manifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name'].replace('android.permission.', ''));

    expect(permissionNames.sort()).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
  });
});

describe('the generated iOS configuration', () => {
  it('includes the records in device backups, like the photos', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('has usage descriptions only for the camera and the photo library', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });
});
