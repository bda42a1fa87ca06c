import Constants from 'expo-constants';
import { Paths } from 'expo-file-system';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Linking } from 'react-native';
import { createHttpServices } from '../../api/http-services';
import type { AppDependencies } from '../app-dependencies';
import type { SecretStore } from '../secret-store';
import { nativeFileStore } from './native-file-store';
import { nativeMotionSensor } from './native-motion-sensor';
import { nativePdfPrinter } from './native-pdf-printer';
import { deleteExportedFiles, nativeShareService } from './native-share-service';
import { createNativeSqlDatabase } from './native-sql-database';

const secretStore: SecretStore = {
  getSecret: (key) => getItemAsync(key),
  setSecret: (key, value) => setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
};

/** A development build falls back to the backend on the machine that runs Metro. */
function getDefaultServerUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!__DEV__ && !configuredUrl?.startsWith('https://')) {
    throw new Error('A release build requires an https:// EXPO_PUBLIC_API_URL');
  }
  const metroHost = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
  return configuredUrl ?? `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}

export function createDeviceDependencies(): AppDependencies {
  deleteExportedFiles().catch(() => undefined);
  return {
    ...createHttpServices({ secretStore, defaultServerUrl: getDefaultServerUrl(), isHttpsRequired: !__DEV__ }),
    sqlDatabase: createNativeSqlDatabase(decodeURIComponent(new URL(Paths.document.uri).pathname)),
    fileStore: nativeFileStore,
    shareService: nativeShareService,
    pdfPrinter: nativePdfPrinter,
    motionSensor: nativeMotionSensor,
    systemSettings: { openAppSettings: () => Linking.openSettings() },
  };
}
