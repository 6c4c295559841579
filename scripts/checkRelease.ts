// Exports both production bundles, then checks them and the native configuration. Needs no platform SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { EXPO_CLI_PATH, OFFLINE_EXPO_OPTIONS } from './expoCli';

const OUTPUT_DIRECTORY = path.join(OFFLINE_EXPO_OPTIONS.cwd, 'dist');
const PLATFORMS = ['ios', 'android'] as const;
const MAX_BYTECODE_BYTES = 7_500_000;

// One string from each of the dev entry, the fake NWS, the fake services and the sample data.
const STAND_IN_MARKERS = ['Sample weather', 'Simulated problem', 'Simulated failure', 'County Airport'];

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
];

// The local network text belongs to the development client, which removes it from release builds.
const IOS_USAGE_KEYS = ['NSLocalNetworkUsageDescription', 'NSLocationWhenInUseUsageDescription'];

const permissionSchema = z.object({
  $: z.object({ 'android:name': z.string(), 'tools:node': z.string().optional() }),
});

const introspectionSchema = z.object({
  _internal: z.object({
    modResults: z.object({
      ios: z.object({
        infoPlist: z.looseObject({ UIBackgroundModes: z.array(z.string()) }),
        entitlements: z.record(z.string(), z.unknown()),
      }),
      android: z.object({
        manifest: z.object({ manifest: z.object({ 'uses-permission': z.array(permissionSchema) }) }),
      }),
    }),
  }),
});

const exportMetadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});

function runExpo(...expoArguments: string[]): string {
  return execFileSync(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    ...OFFLINE_EXPO_OPTIONS,
    encoding: 'utf8',
  });
}

function checkNativeConfig(): void {
  const { ios, android } = introspectionSchema.parse(
    JSON.parse(runExpo('config', '--type', 'introspect', '--json')),
  )._internal.modResults;
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  const androidPermissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  // Exact lists, so Always-location or any other new permission fails here.
  assert.deepEqual(ios.infoPlist.UIBackgroundModes.sort(), ['fetch', 'processing']);
  assert.deepEqual(usageKeys.sort(), IOS_USAGE_KEYS);
  assert.deepEqual(androidPermissions.sort(), ANDROID_PERMISSIONS);
  assert.equal(ios.entitlements['com.apple.developer.usernotifications.time-sensitive'], true);
  console.log('Background modes, permissions and entitlements are as expected');
}

function checkBundles(): void {
  runExpo(
    'export',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  );
  const { fileMetadata } = exportMetadataSchema.parse(
    JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8')),
  );

  for (const platform of PLATFORMS) {
    const bytecode = readFileSync(path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
    assert.ok(
      bytecode.length <= MAX_BYTECODE_BYTES,
      `The ${platform} bytecode is ${bytecode.length} bytes, over ${MAX_BYTECODE_BYTES}`,
    );
    assert.ok(
      bytecode.includes('api.weather.gov'),
      `The strings of the ${platform} bytecode cannot be searched`,
    );
    for (const marker of STAND_IN_MARKERS)
      assert.ok(!bytecode.includes(marker), `The ${platform} bundle contains the stand-in text "${marker}"`);
    console.log(
      `The ${platform} bytecode is ${(bytecode.length / 1e6).toFixed(2)} MB and contains no stand-in`,
    );
  }
}

checkNativeConfig();
checkBundles();
