import { readFileSync } from 'node:fs';

import { expect, it } from 'vitest';

/** Returns the text of an installed file from `startText` up to `endText`. */
function readInstalledSource(path: string, startText: string, endText: string) {
  const source = readFileSync(`node_modules/${path}`, 'utf8');
  const startIndex = source.indexOf(startText);
  if (startIndex < 0) throw new Error(`Expected "${startText}" in ${path}`);
  return source.slice(startIndex, source.indexOf(endText, startIndex + startText.length));
}

it('installs an AsyncStorage that keeps its database after a failed open on Android', () => {
  const source = readInstalledSource(
    '@react-native-async-storage/async-storage/android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java',
    'boolean ensureDatabase()',
    '/**',
  );

  expect(source).not.toContain('deleteDatabase');
});

it('installs an expo-iap that keeps the error code of a failed sync on iOS', () => {
  const source = readInstalledSource(
    'expo-iap/ios/ExpoIapModule.swift',
    'AsyncFunction("syncIOS")',
    'AsyncFunction',
  );

  expect(source).toContain('IapException.from');
});
