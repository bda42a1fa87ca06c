// Checks the app's native modules and permissions, then exports the iOS and Android bundles and checks their sources.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

interface ManifestElement {
  $: Record<string, string>;
}

const APP_DIRECTORY = join(import.meta.dirname, '../apps/mobile');

function runCommand(command: string): string {
  const env = { ...process.env, EXPO_PUBLIC_API_URL: 'https://translate.example.com' };
  return execSync(`npx --no -- ${command}`, { cwd: APP_DIRECTORY, env, encoding: 'utf8', maxBuffer: 64 * 1024 * 1024 });
}

/** A build links one version of each native module, whereas npm installs the newest for an undeclared peer dependency. */
function checkNativeModules(): void {
  const { duplicates } = JSON.parse(runCommand('expo-modules-autolinking verify --json')) as {
    duplicates: { name: string }[];
  };
  assert.deepEqual(
    duplicates.map(({ name }) => name),
    [],
  );
  console.log('Each native module is installed in one version');
}

function checkPermissions(): void {
  const { android, ios } = JSON.parse(runCommand('expo config --type introspect --json'))._internal.modResults;
  const manifest: Record<'application' | 'uses-permission', ManifestElement[]> = android.manifest.manifest;
  const androidPermissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));
  assert.deepEqual([...new Set(androidPermissions)].sort(), [
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
  assert.equal(manifest.application[0]?.$['android:allowBackup'], 'false');
  assert.deepEqual(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    [
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ],
  );
  assert.deepEqual(ios.infoPlist.UIBackgroundModes ?? [], []);
  assert.deepEqual(ios.infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  assert.equal(manifest.application[0]?.$['android:usesCleartextTraffic'], undefined);
  console.log('The declared permissions match the expected lists');
}

function checkBundles(): void {
  runCommand('expo export --platform ios --platform android --source-maps');
  for (const platform of ['ios', 'android']) {
    const [sourceMapPath = ''] = globSync(join(APP_DIRECTORY, `dist/_expo/static/js/${platform}/*.map`));
    const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
    const projectSources = sources.filter((source) => !source.includes('node_modules'));
    assert.ok(projectSources.some((source) => source.endsWith('device-dependencies.ts')));
    assert.deepEqual(
      projectSources.filter((source) => /(^|\/)(dev|e2e|bench|apps\/server)\//.test(source)),
      [],
    );
    assert.deepEqual(
      sources.filter((source) => /node_modules\/(expo-sqlite|react-native-web)\//.test(source)),
      [],
    );
    console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/`);
  }
}

checkNativeModules();
checkPermissions();
checkBundles();
