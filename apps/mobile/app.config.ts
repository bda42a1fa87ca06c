import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.translatorscanner.app';
const CAMERA_PERMISSION = 'The camera is used to translate signs, scan barcodes and scan documents.';
const MICROPHONE_PERMISSION = 'The microphone is used to translate what you say.';

const { EAS_BUILD_PROFILE = 'development', EXPO_PUBLIC_API_URL } = { ...process.env };
if (EAS_BUILD_PROFILE !== 'development' && !EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error(`The ${EAS_BUILD_PROFILE} profile requires an https:// EXPO_PUBLIC_API_URL`);
}

const config: ExpoConfig = {
  name: 'Translator Scanner',
  slug: 'translator-scanner',
  scheme: 'translator-scanner',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#0B5FD9',
    },
    // Libraries and the project template declare these; the system pickers and the accelerometer need none of them.
    blockedPermissions: [
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F5F7FA',
        dark: { backgroundColor: '#0D1117' },
      },
    ],
    ['expo-camera', { cameraPermission: CAMERA_PERMISSION, microphonePermission: MICROPHONE_PERMISSION }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Photos that you choose are translated or added to a document.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
    ['expo-audio', { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundPlayback: false }],
    [
      '@siteed/audio-studio',
      {
        enablePhoneStateHandling: false,
        enableNotifications: false,
        enableBackgroundAudio: false,
        enableDeviceDetection: false,
        iosConfig: { microphoneUsageDescription: MICROPHONE_PERMISSION },
      },
    ],
    ['expo-sensors', { motionPermission: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-localization', { supportsRTL: true }],
  ],
};

export default config;
