// Expo transpiles only this file; tsx loads the TypeScript that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { COLORS } from './src/config/theme';

const appId = process.env.APP_ID ?? 'app.fairsies';
const buildNumber = process.env.BUILD_NUMBER ?? '1';
const apiUrl = URL.parse(process.env.API_URL ?? '');
if (apiUrl?.protocol !== 'https:') {
  throw new Error("Set API_URL to the server's PUBLIC_URL, such as https://api.example.com");
}

export default {
  name: 'Fairsies',
  slug: 'fairsies',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { apiUrl: apiUrl.href.replace(/\/+$/, ''), bugsnagApiKey: process.env.BUGSNAG_API_KEY },
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    associatedDomains: [`webcredentials:${apiUrl.hostname}`],
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: COLORS.light.accent,
    },
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 112,
        backgroundColor: COLORS.light.background,
        dark: { backgroundColor: COLORS.dark.background },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Fairsies uses the camera to photograph the items you list.',
        photosPermission: 'Fairsies uses the photos you choose for your items and your profile.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Fairsies uses your approximate location to show items near you. Other members only see a rough distance.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: COLORS.light.accent,
        defaultChannel: 'default',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
  ],
} satisfies ExpoConfig;
