import { readFileSync } from 'node:fs';
import path from 'node:path';

import bundledVersions from 'expo/bundledNativeModules.json';
import { satisfies } from 'semver';

import { REPOSITORY_DIRECTORY } from './runExpo';

interface LockedPackage {
  name: string;
  version: string;
  directory: string;
}

export function listLockedPackages(): LockedPackage[] {
  const lockfile = JSON.parse(
    readFileSync(path.join(REPOSITORY_DIRECTORY, 'package-lock.json'), 'utf8'),
  );
  return Object.entries<{ version: string }>(lockfile.packages).map(([location, { version }]) => ({
    name: location.replace(/.*node_modules\//, ''),
    version,
    directory: path.join(REPOSITORY_DIRECTORY, location),
  }));
}

/** Finds native modules that are locked twice, or at a version that the Expo SDK does not support. */
export function findVersionProblems(): string[] {
  const lockedPackages = listLockedPackages();
  return Object.entries(bundledVersions).flatMap(([name, expectedRange]) => {
    const versions = lockedPackages
      .filter((locked) => locked.name === name)
      .map((locked) => locked.version);
    const isValid =
      versions.length <= 1 && versions.every((version) => satisfies(version, expectedRange));
    return isValid
      ? []
      : [`${name} must be locked once at ${expectedRange}, found ${versions.join(', ')}`];
  });
}
