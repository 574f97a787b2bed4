import type { ExpoConfig } from 'expo/config';

// The placeholders build and prebuild as they are; docs/releasing.md says how to replace them.
const bundleId = process.env.APP_BUNDLE_ID ?? 'com.example.earnedtime';
const appleTeamId = process.env.APP_APPLE_TEAM_ID ?? 'ABCDE12345';
const appGroup = process.env.APP_GROUP ?? `group.${bundleId}`;

const ICONS = './src/assets/icons';

// The statistics carry a random install id, and neither is tied to a person.
const anonymousStatistic = (type: string) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: false,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAnalytics'],
});

const config: ExpoConfig = {
  name: 'Earned Time',
  slug: 'earned-time',
  scheme: 'earnedtime',
  version: '0.1.0',
  icon: `${ICONS}/icon.png`,
  // Only the Session screen turns; the router holds the others in portrait.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: bundleId,
    appleTeamId,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Reading gravity shows no prompt, but Apple asks apps that use Core Motion for a reason.
      NSMotionUsageDescription:
        'Earned Time checks that your phone is standing straight and still.',
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: ['ProductInteraction', 'DeviceID'].map(anonymousStatistic),
      NSPrivacyAccessedAPITypes: [
        {
          // Uptime times an unlock.
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
          NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
        },
        {
          // The app's own defaults, and those that it shares with its extensions.
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: bundleId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${ICONS}/adaptive-icon.png`,
      monochromeImage: `${ICONS}/adaptive-icon.png`,
      backgroundColor: '#0D0D0F',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: `${ICONS}/favicon.png` },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'react-native-vision-camera',
      {
        cameraPermissionText:
          'Earned Time counts your reps with the camera. No picture is stored or sent.',
        enableLocation: false,
        enableMicrophonePermission: false,
        enableCodeScanner: false,
      },
    ],
    // scripts/install-extensions.mjs does the copying, and leaves our target configs alone.
    ['react-native-device-activity', { appGroup, copyToTargetFolder: false }],
    [
      'expo-build-properties',
      {
        // Built with the iOS 27 SDK, an app without the scene life cycle stops at launch.
        ios: { enableSceneSupport: true },
        // Frame processors need Android 8's hardware buffers.
        android: { minSdkVersion: 26 },
      },
    ],
    './src/plugins/withPlainAndroidLaunch',
  ],
};

export default config;
