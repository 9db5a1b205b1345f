import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { withReleaseManifest } from '../plugins/withReleaseManifest';

function introspectConfig() {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return JSON.parse(
    execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
      { env, encoding: 'utf8' },
    ),
  );
}

function listDeclaredPermissions(manifestPath: string) {
  const xml = fs.existsSync(manifestPath) ? fs.readFileSync(manifestPath, 'utf8') : '';
  return [...xml.matchAll(/<uses-permission\s[^>]*?android:name="([^"]+)"/g)].map(
    (match) => match[1],
  );
}

/** Gradle merges these into the app's manifest, and introspection omits them. */
function listLibraryPermissions() {
  const { packages } = JSON.parse(fs.readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages).flatMap((directory) =>
    listDeclaredPermissions(path.join(directory, 'android/src/main/AndroidManifest.xml')),
  );
}

async function listReleaseRemovals() {
  const platformProjectRoot = fs.mkdtempSync(
    path.join(process.env.TEST_FILES_DIRECTORY, 'android-'),
  );
  const pluginConfig = withReleaseManifest({ name: 'test', slug: 'test' });
  await pluginConfig.mods.android.dangerous({
    ...pluginConfig,
    modRequest: { platformProjectRoot },
  });
  return listDeclaredPermissions(
    path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
  );
}

const config = introspectConfig();
const { manifest } = config._internal.modResults.android.manifest;

function listDevelopmentPermissions() {
  const entries = manifest['uses-permission'].map((element) => element.$);
  const removedNames = entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  const names = new Set([
    ...entries.map((entry) => entry['android:name']),
    ...listLibraryPermissions(),
  ]);
  return [...names].filter((name) => !removedNames.includes(name)).sort();
}

test('the Android release has no INTERNET, microphone, media-library or overlay permission', async () => {
  const removedNames = await listReleaseRemovals();

  const names = listDevelopmentPermissions().filter((name) => !removedNames.includes(name));

  expect(names.map((name) => name.replace('android.permission.', ''))).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'DETECT_SCREEN_CAPTURE',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test('an Android development build can reach Metro', () => {
  expect(listDevelopmentPermissions()).toContain('android.permission.INTERNET');
});

test('Android device backup is off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test.each([
  'NSCameraUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSFaceIDUsageDescription',
])('%s says why the diary needs it', (key) => {
  expect(config.ios.infoPlist[key]).toMatch(/^Dayfolio .* diary\.$/);
});

test('iOS does not declare the microphone', () => {
  expect(config.ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
});

test('the iOS privacy manifest declares no tracking and no collected data', () => {
  expect(config.ios.privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});
