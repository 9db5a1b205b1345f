// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { withReleaseManifest } from './plugins/withReleaseManifest';
import { DARK_COLORS, LIGHT_COLORS } from './src/lib/colors';

const APPLICATION_ID = 'app.dayfolio.diary';

/** The required-reason APIs that the dependencies use, with Apple's reason codes. */
const ACCESSED_API_REASONS = {
  FileTimestamp: 'C617.1',
  DiskSpace: 'E174.1',
  UserDefaults: 'CA92.1',
  SystemBootTime: '35F9.1',
};

const BLOCKED_PERMISSIONS = [
  'RECORD_AUDIO',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SYSTEM_ALERT_WINDOW',
];

const config: ExpoConfig = {
  name: 'Dayfolio',
  slug: 'dayfolio',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: LIGHT_COLORS.accent,
    },
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    '@react-native-community/datetimepicker',
    // Below API 29 the camera needs WRITE_EXTERNAL_STORAGE, which also opens the media library.
    ['expo-build-properties', { android: { minSdkVersion: 29 } }],
    'expo-sqlite',
    'react-native-quick-crypto',
    [
      'expo-splash-screen',
      {
        image: './assets/rounded-icon.png',
        imageWidth: 96,
        backgroundColor: LIGHT_COLORS.background,
        dark: { image: './assets/rounded-icon.png', backgroundColor: DARK_COLORS.background },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Dayfolio uses the camera to add photos, such as a whiteboard, to your diary.',
        photosPermission: 'Dayfolio adds the photos that you choose to your diary.',
        microphonePermission: false,
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Dayfolio uses Face ID to unlock your diary.' },
    ],
  ],
};

export default withReleaseManifest(config);
