// Exports the iOS and Android bundles, then checks their sources and the app's permissions.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

interface ManifestElement {
  $: Record<string, string>;
}

const APP_DIRECTORY = join(import.meta.dirname, '../apps/mobile');

function runExpo(command: string): string {
  const env = { ...process.env, EXPO_PUBLIC_API_URL: 'https://translate.example.com' };
  return execSync(`npx expo ${command}`, { cwd: APP_DIRECTORY, env, encoding: 'utf8', maxBuffer: 64 * 1024 * 1024 });
}

function checkPermissions(): void {
  const { android, ios } = JSON.parse(runExpo('config --type introspect --json'))._internal.modResults;
  const manifest: Record<'application' | 'uses-permission', ManifestElement[]> = android.manifest.manifest;
  const androidPermissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));
  assert.deepEqual(androidPermissions.sort(), [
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
      'NSPhotoLibraryUsageDescription',
    ],
  );
  assert.deepEqual(ios.infoPlist.UIBackgroundModes ?? [], []);
  console.log('The declared permissions match the expected lists');
}

function checkBundles(): void {
  runExpo('export --platform ios --platform android --source-maps');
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

checkPermissions();
checkBundles();
