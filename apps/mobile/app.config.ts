import type { ExpoConfig } from 'expo/config';
import ar from './src/i18n/locales/ar.json';
import de from './src/i18n/locales/de.json';
import en from './src/i18n/locales/en.json';
import es from './src/i18n/locales/es.json';
import fr from './src/i18n/locales/fr.json';
import ja from './src/i18n/locales/ja.json';
import pt from './src/i18n/locales/pt.json';
import zhHans from './src/i18n/locales/zh-Hans.json';

const APPLICATION_ID = 'com.translatorscanner.app';
const CATALOGS = { en, ar, de, es, fr, ja, pt, 'zh-Hans': zhHans };

function getUsageDescriptions({ permissions }: Pick<typeof en, 'permissions'>): Record<string, string> {
  return {
    NSCameraUsageDescription: permissions.camera,
    NSLocalNetworkUsageDescription: permissions.localNetwork,
    NSMicrophoneUsageDescription: permissions.microphone,
    NSPhotoLibraryAddUsageDescription: permissions.addPhotos,
    NSPhotoLibraryUsageDescription: permissions.photos,
  };
}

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
  locales: Object.fromEntries(
    Object.entries(CATALOGS).map(([language, catalog]) => [language, { ios: getUsageDescriptions(catalog) }]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      ...getUsageDescriptions(en),
      // A development build reaches Metro and the backend over HTTP on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    config: { usesNonExemptEncryption: false },
    // op-sqlite has no privacy manifest, and the SQLite in it calls `stat` and `fstatfs`.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
          NSPrivacyAccessedAPITypeReasons: ['C617.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
          NSPrivacyAccessedAPITypeReasons: ['E174.1'],
        },
      ],
    },
  },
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
    ['expo-camera', { cameraPermission: en.permissions.camera, microphonePermission: en.permissions.microphone }],
    [
      'expo-image-picker',
      {
        photosPermission: en.permissions.photos,
        cameraPermission: en.permissions.camera,
        microphonePermission: en.permissions.microphone,
      },
    ],
    ['expo-audio', { microphonePermission: en.permissions.microphone, enableBackgroundPlayback: false }],
    [
      '@siteed/audio-studio',
      {
        enablePhoneStateHandling: false,
        enableNotifications: false,
        enableBackgroundAudio: false,
        enableDeviceDetection: false,
        iosConfig: { microphoneUsageDescription: en.permissions.microphone },
      },
    ],
    ['expo-sensors', { motionPermission: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-localization', { supportsRTL: true, supportedLocales: Object.keys(CATALOGS) }],
  ],
};

export default config;
