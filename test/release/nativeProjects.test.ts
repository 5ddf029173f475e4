import { existsSync } from 'node:fs';
import { copyFile, mkdtemp, readdir, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import packageJson from '@/package.json';

import { EXPO_TIMEOUT_MS, runExpo } from './runExpo';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

let projectDirectory: string;

beforeAll(async () => {
  projectDirectory = await mkdtemp(path.join(tmpdir(), 'backspot-prebuild-'));
  for (const fileName of ['app.json', 'package.json']) {
    await copyFile(fileName, path.join(projectDirectory, fileName));
  }
  for (const directoryName of ['assets', 'node_modules']) {
    await symlink(path.resolve(directoryName), path.join(projectDirectory, directoryName));
  }
  await runExpo('prebuild', projectDirectory, '--no-install');
}, EXPO_TIMEOUT_MS);

afterAll(() => rm(projectDirectory, { recursive: true }));

function readProjectFile(relativePath: string) {
  return readFile(path.join(projectDirectory, relativePath), 'utf8');
}

describe('the Android project', () => {
  function readAppManifest() {
    return readAndroidManifestAsync(
      path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
    );
  }

  /** Gradle adds each library's permissions, except those that the app's manifest removes. */
  async function listMergedPermissions() {
    const libraryManifests = Object.keys(packageJson.dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .map(readAndroidManifestAsync);
    const manifests = await Promise.all([readAppManifest(), ...libraryManifests]);
    const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
    const permissions = new Set(entries.map((entry) => entry.$['android:name']));
    for (const entry of entries) {
      if (entry.$['tools:node'] === 'remove') permissions.delete(entry.$['android:name']);
    }
    return [...permissions].sort();
  }

  it('requests only network, vibration and photo-saving permissions', async () => {
    expect(await listMergedPermissions()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('turns off cloud backup', async () => {
    const application = getMainApplicationOrThrow(await readAppManifest());
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('opens backspot:// links', async () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(await readAppManifest())).toEqual([
      'backspot',
    ]);
  });

  it('has an adaptive icon with a monochrome layer', async () => {
    const icon = await readProjectFile(
      'android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml',
    );
    expect(icon).toContain('<monochrome');
  });
});

describe('the iOS project', () => {
  it('declares only photo and local network access', async () => {
    const infoPlist = await readProjectFile('ios/Backspot/Info.plist');
    expect(infoPlist.match(/NS\w+UsageDescription/g)).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it("removes the development client's local network access from release builds", async () => {
    const xcodeProject = await readProjectFile('ios/Backspot.xcodeproj/project.pbxproj');
    expect(xcodeProject).toContain('Delete :NSLocalNetworkUsageDescription');
  });

  it('opens backspot:// links', async () => {
    const infoPlist = await readProjectFile('ios/Backspot/Info.plist');
    expect(infoPlist).toMatch(/CFBundleURLSchemes<\/key>\s*<array>\s*<string>backspot</);
  });

  it('has an app icon', async () => {
    const fileNames = await readdir(
      path.join(projectDirectory, 'ios/Backspot/Images.xcassets/AppIcon.appiconset'),
    );
    expect(fileNames).toContainEqual(expect.stringMatching(/1024.*\.png$/));
  });
});
