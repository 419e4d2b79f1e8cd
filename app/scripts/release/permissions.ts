import { existsSync } from 'node:fs';
import path from 'node:path';

import { XML, type AndroidManifest } from 'expo/config-plugins';

import { listLockedPackages } from './lockfile';
import { runExpo } from './runExpo';

/** docs/phones.md gives the use of each. */
const EXPECTED_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** Merges the app's manifest with those of its npm packages, as the Android build does. */
async function listAndroidPermissions(appManifest: AndroidManifest): Promise<string[]> {
  const libraryManifests = await Promise.all(
    listLockedPackages()
      .map(({ directory }) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
      .filter((manifestPath) => existsSync(manifestPath))
      .map(
        (manifestPath) =>
          XML.readXMLAsync({ path: manifestPath }) as Promise<Partial<AndroidManifest>>,
      ),
  );
  const entries = [appManifest, ...libraryManifests]
    .flatMap(({ manifest }) => manifest?.['uses-permission'] ?? [])
    .map((entry) => entry.$);
  const removedNames = entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  return entries
    .map((entry) => entry['android:name'])
    .filter((name) => !removedNames.includes(name));
}

export async function findPermissionProblems(): Promise<string[]> {
  const { ios, android } = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']))
    ._internal.modResults;
  const permissions = new Set([
    ...Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
    ...(await listAndroidPermissions(android.manifest)),
  ]);
  return [
    ...[...permissions]
      .filter((name) => !EXPECTED_PERMISSIONS.includes(name))
      .map((name) => `Unexpected permission ${name}`),
    ...EXPECTED_PERMISSIONS.filter((name) => !permissions.has(name)).map(
      (name) => `Missing permission ${name}`,
    ),
  ];
}
