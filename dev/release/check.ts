import assert from 'node:assert/strict';
import { startTool } from '../tools';
import { exportPhoneBundles, SAMPLE_BUILD_SETTINGS } from './phoneBundles';

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACTIVITY_RECOGNITION',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'READ_CONTACTS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

const IOS_USES = [
  'BluetoothAlways',
  'Camera',
  'Contacts',
  'LocationWhenInUse',
  'Microphone',
  'Motion',
  'PhotoLibrary',
  'PhotoLibraryAdd',
];

const DEV_ONLY = /^\/(dev|e2e|bench)\/|^\/node_modules\/(@notifee|expo-dev-|maplibre-gl)/;

interface GeneratedConfig {
  ios: { infoPlist: Record<string, unknown> & { UIBackgroundModes: string[] } };
  android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
}

async function checkBundles(): Promise<void> {
  for (const { platform, sources } of await exportPhoneBundles()) {
    assert(
      sources.includes('/src/devices/native/index.ts'),
      `The ${platform} bundle lacks the real devices`,
    );
    assert.deepEqual(
      sources.filter((source) => DEV_ONLY.test(source)),
      [],
    );
    console.log(`The ${platform} bundle has ${sources.length} modules, none of them from dev/.`);
  }
}

async function checkPermissions(): Promise<void> {
  const printed = await startTool(
    '.',
    ['expo', 'config', '--type', 'introspect', '--json'],
    SAMPLE_BUILD_SETTINGS,
  ).finished;
  const { ios, android } = (
    JSON.parse(/^\{.*/m.exec(printed)?.[0] ?? '') as { _internal: { modResults: GeneratedConfig } }
  )._internal.modResults;

  const requested = android.manifest.manifest['uses-permission']
    .map(({ $ }) => $)
    .filter((entry) => entry['tools:node'] !== 'remove');
  assert.deepEqual(
    requested.map((entry) => entry['android:name']?.replace('android.permission.', '')).sort(),
    ANDROID_PERMISSIONS,
  );

  const uses = Object.keys(ios.infoPlist).flatMap(
    (key) => /^NS(\w+)UsageDescription$/.exec(key)?.[1] ?? [],
  );
  assert.deepEqual(uses.sort(), IOS_USES);
  for (const use of uses)
    assert.match(String(ios.infoPlist[`NS${use}UsageDescription`]), /^Lamppost /);
  // expo-task-manager always adds `fetch`.
  assert.deepEqual(ios.infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch').sort(), [
    'bluetooth-central',
    'location',
  ]);
  console.log('Both phones ask for the expected permissions, in our own words.');
}

await checkPermissions();
await checkBundles();
