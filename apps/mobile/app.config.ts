import type { ExpoConfig } from 'expo/config';

// A placeholder, which a store build rejects. See docs/phone-builds.md.
const APPLICATION_ID = 'com.example.foodjournal';
const BRAND_COLOR = '#5C2D57';
const LIGHT_BACKGROUND_COLOR = '#FAF7F2';
const DARK_BACKGROUND_COLOR = '#161316';

/** The host whose mailed sign-in links open the app directly. Both systems require https. */
function getLinkHost(): string | undefined {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  return apiUrl?.startsWith('https://') ? new URL(apiUrl).hostname : undefined;
}

/** EAS sets EAS_BUILD_PROFILE on its builder, before it reads this file. */
function assertStoreBuildSettings(): void {
  if (process.env.EAS_BUILD_PROFILE !== 'production') return;
  const problems = [
    APPLICATION_ID.startsWith('com.example.') && `APPLICATION_ID is the placeholder ${APPLICATION_ID}`,
    getLinkHost() === undefined && 'EXPO_PUBLIC_API_URL is not an https URL',
  ].filter(Boolean);
  if (problems.length > 0) throw new Error(`Invalid store build: ${problems.join('; ')}`);
}

/** Builds the config for an Expo project from which `assetDirectory` leads to this app's assets. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  assertStoreBuildSettings();
  const linkHost = getLinkHost();
  return {
    name: 'Food Journal',
    slug: 'food-journal',
    version: '1.0.0',
    scheme: 'foodjournal',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // Plain HTTP reaches only the local network, where the dev API runs.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
        NSCameraUsageDescription: 'Food Journal uses the camera to photograph your meals.',
        NSPhotoLibraryUsageDescription: 'Food Journal adds the meal photos you choose to your journal.',
      },
    },
    android: {
      package: APPLICATION_ID,
      intentFilters: linkHost
        ? [
            {
              action: 'VIEW',
              autoVerify: true,
              category: ['BROWSABLE', 'DEFAULT'],
              data: [{ scheme: 'https', host: linkHost, path: '/sign-in' }],
            },
          ]
        : [],
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
      // A backup would copy the cached journal and the outbox to the user's cloud storage.
      allowBackup: false,
      permissions: [
        'android.permission.health.READ_BLOOD_GLUCOSE',
        'android.permission.health.READ_HEALTH_DATA_HISTORY',
      ],
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-build-properties', { android: { minSdkVersion: 26 } }],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 120,
          backgroundColor: LIGHT_BACKGROUND_COLOR,
          dark: { backgroundColor: DARK_BACKGROUND_COLOR },
        },
      ],
      ['react-native-permissions', { iosPermissions: ['Camera'] }],
      'expo-localization',
      // Android draws only the alpha channel of a notification's icon.
      ['expo-notifications', { icon: `${assetDirectory}/notification-icon.png`, color: BRAND_COLOR }],
      '@food-journal/mobile/plugins/time-zone-receiver.cjs',
      'expo-iap',
      [
        '@kingstinct/react-native-healthkit',
        {
          NSHealthShareUsageDescription:
            'Food Journal reads your blood glucose to show it beside your meals.',
          // App Store Connect requires this string of every binary that links HealthKit's write API.
          NSHealthUpdateUsageDescription: 'Food Journal only reads from Apple Health. It never writes to it.',
          background: false,
        },
      ],
      'react-native-health-connect',
      ['@food-journal/mobile/plugins/health-privacy-notice.cjs', { apiUrl: process.env.EXPO_PUBLIC_API_URL }],
    ],
    experiments: { reactCompiler: true },
  };
}

export default createAppConfig('./assets');
