import type { ExpoConfig } from 'expo/config';

// The placeholders build and prebuild as they are; docs/releasing.md says how to replace them.
const bundleId = process.env.APP_BUNDLE_ID ?? 'com.example.earnedtime';
const appleTeamId = process.env.APP_APPLE_TEAM_ID ?? 'ABCDE12345';

const config: ExpoConfig = {
  name: 'Earned Time',
  slug: 'earned-time',
  scheme: 'earnedtime',
  version: '0.1.0',
  // Only the Session screen turns; the router holds the others in portrait.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: bundleId, appleTeamId, supportsTablet: false },
  android: { package: bundleId, allowBackup: false },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    'expo-router',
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
  ],
};

export default config;
