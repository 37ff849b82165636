import configPlugins from 'expo/config-plugins.js';
import { existsSync } from 'node:fs';
import { cp, readFile, rm, symlink } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { API_HOST, appDirectory, createTemporaryDirectory, repositoryDirectory, runExpo } from './expoCli.mts';

const { AndroidConfig, XML } = configPlugins;
const packagesDirectory = path.join(repositoryDirectory, 'node_modules');

let projectDirectory: string;

// Prebuild edits package.json, so it runs on a copy of the app's configuration.
beforeAll(async () => {
  projectDirectory = await createTemporaryDirectory();
  for (const entryName of ['app.config.ts', 'assets', 'package.json', 'react-native.config.js']) {
    await cp(path.join(appDirectory, entryName), path.join(projectDirectory, entryName), { recursive: true });
  }
  await symlink(packagesDirectory, path.join(projectDirectory, 'node_modules'));
  await runExpo(['prebuild', '--no-install'], { projectDirectory });
});

afterAll(() => rm(projectDirectory, { recursive: true, force: true }));

describe('the iOS project', () => {
  const readIosFile = (fileName: string) => readFile(path.join(projectDirectory, 'ios/CarSpotting', fileName), 'utf8');

  async function listPlistKeys(fileName: string) {
    const { plist } = await XML.parseXMLAsync(await readIosFile(fileName));
    return plist.dict[0].key.sort();
  }

  test('has a usage description for exactly the permissions in use', async () => {
    const keys = await listPlistKeys('Info.plist');

    expect(keys.filter((key: string) => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
      // For the dev client; its build phase removes the key from a release.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('has no background mode', async () => {
    expect(await listPlistKeys('Info.plist')).not.toContain('UIBackgroundModes');
  });

  test('uses the scene life cycle', async () => {
    expect(await listPlistKeys('Info.plist')).toContain('UIApplicationSceneManifest');
  });

  test('allows no cleartext HTTP', async () => {
    expect(await readIosFile('Info.plist')).not.toMatch(/<key>NSAllows\w+<\/key>\s*<true\/>/);
  });

  test('is entitled to push, Apple sign-in and universal links', async () => {
    expect(await listPlistKeys('CarSpotting.entitlements')).toEqual([
      'aps-environment',
      'com.apple.developer.applesignin',
      'com.apple.developer.associated-domains',
    ]);
  });
});

describe('the Android project', () => {
  const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
  const readAppManifest = () =>
    AndroidConfig.Manifest.readAndroidManifestAsync(path.join(projectDirectory, 'android/app', MANIFEST_PATH));

  /** Gradle merges these manifests into the app's. */
  async function readLibraryManifests() {
    const { dependencies } = JSON.parse(await readFile(path.join(appDirectory, 'package.json'), 'utf8'));
    const manifestPaths = Object.keys(dependencies)
      .map((packageName) => path.join(packagesDirectory, packageName, 'android', MANIFEST_PATH))
      .filter(existsSync);
    return Promise.all(manifestPaths.map((manifestPath) => XML.readXMLAsync({ path: manifestPath })));
  }

  async function listMergedPermissions() {
    const manifests = [await readAppManifest(), ...(await readLibraryManifests())];
    const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(({ $ }) => $);
    const permissions = new Set(declarations.map((declaration) => declaration['android:name']));
    for (const declaration of declarations) {
      if (declaration['tools:node'] === 'remove') permissions.delete(declaration['android:name']);
    }
    return [...permissions].sort();
  }

  test('asks for exactly the permissions in use, those of its libraries included', async () => {
    expect(await listMergedPermissions()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_MEDIA_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('allows no cleartext HTTP', async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readAppManifest());

    expect(application.$['android:usesCleartextTraffic']).toBeUndefined();
  });

  test('turns right-to-left layout off', async () => {
    const strings = await readFile(path.join(projectDirectory, 'android/app/src/main/res/values/strings.xml'), 'utf8');

    expect(strings).toMatch(/name="ExpoLocalization_supportsRTL"[^>]*>false</);
  });

  test('opens spot and user links on the API host', async () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readAppManifest());
    const appLinkFilter = activity['intent-filter'].find((filter) => filter.$?.['android:autoVerify'] === 'true');

    expect(appLinkFilter.data.map(({ $ }) => $['android:host'] + $['android:pathPrefix'])).toEqual([
      `${API_HOST}/spots/`,
      `${API_HOST}/users/`,
    ]);
  });
});

describe('the app config', () => {
  test.each([undefined, 'http://api.example.com'])('refuses a release with EXPO_PUBLIC_API_URL=%s', async (apiUrl) => {
    const environment = { EXPO_PUBLIC_API_URL: apiUrl };

    await expect(runExpo(['config'], { environment })).rejects.toThrow('A release build needs EXPO_PUBLIC_API_URL');
  });

  test('allows local HTTP in a development build, which needs no API URL', async () => {
    const environment = { EXPO_PUBLIC_API_URL: undefined, EAS_BUILD_PROFILE: 'development' };

    const { stdout } = await runExpo(['config', '--json'], { environment });

    expect(JSON.parse(stdout).ios.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
  });
});
