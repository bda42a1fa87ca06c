/* global jest, __dirname */
require('./hermes-globals');

// Native modules that jest-expo does not mock.
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@shopify/react-native-skia', () => require('@shopify/react-native-skia/lib/commonjs/skia/types'));

jest.mock('expo-audio', () => ({ getRecordingPermissionsAsync: async () => ({ granted: true }) }));
jest.mock('expo-camera', () => {
  const permission = { granted: true, status: 'granted' };
  const getPermission = async () => permission;
  return {
    ...jest.requireActual('expo-camera'),
    useCameraPermissions: () => [permission, getPermission, getPermission],
  };
});
jest.mock('@siteed/audio-studio', () => ({ useAudioRecorder: () => ({}) }));
jest.mock('expo-sensors', () => ({ Accelerometer: {} }));
jest.mock('@op-engineering/op-sqlite', () => ({
  open() {
    const database = require('../../../dev/testing/test-storage').createNodeSqlDatabase();
    return {
      async execute(sql, parameters = []) {
        const { rows, changedRowCount } = await database.executeStatement(sql, parameters);
        return { rows, rowsAffected: changedRowCount };
      },
    };
  },
}));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `translator-scanner://${path}`,
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: false }),
  addNetworkStateListener: () => ({ remove() {} }),
}));

// `require.context` is a Metro feature.
jest.mock('../src/route-context', () => ({
  routeContext: require('expo-router/internal/testing').requireContext(
    require('node:path').join(__dirname, '../src/app'),
    true,
    /\.tsx$/,
  ),
}));
