import { json } from 'node:stream/consumers';
import { createAppConfig } from '@food-journal/mobile/app.config.ts';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';
import { spawnExpo } from '../scripts/expo-cli.ts';

let nativeConfig;

beforeAll(async () => {
  const command = { projectDirectory: 'apps/mobile', args: ['config', '--type', 'introspect', '--json'] };
  const appConfig = await json(spawnExpo(command, ['ignore', 'pipe', 'inherit']).stdout);
  nativeConfig = appConfig._internal.modResults;
});

afterEach(() => {
  vi.unstubAllEnvs();
});

function listNames(elements): string[] {
  return elements.map((element) => element.$['android:name']);
}

test('iOS has the HealthKit entitlement, without background delivery', () => {
  const { entitlements } = nativeConfig.ios;

  expect(entitlements['com.apple.developer.healthkit']).toBe(true);
  expect(entitlements['com.apple.developer.healthkit.background-delivery']).toBeUndefined();
});

test('iOS explains its use of health data', () => {
  expect(nativeConfig.ios.infoPlist).toMatchObject({
    NSHealthShareUsageDescription: expect.stringContaining('reads your blood glucose'),
    NSHealthUpdateUsageDescription: expect.stringContaining('never writes'),
  });
});

test('Android declares the glucose and history permissions, and no other health permission', () => {
  const permissions = listNames(nativeConfig.android.manifest.manifest['uses-permission']);

  expect(permissions.filter((name) => name.startsWith('android.permission.health.')).sort()).toEqual([
    'android.permission.health.READ_BLOOD_GLUCOSE',
    'android.permission.health.READ_HEALTH_DATA_HISTORY',
  ]);
});

test('Android handles the rationale intents that Health Connect requires', () => {
  const [application] = nativeConfig.android.manifest.manifest.application;
  const actions = [...application.activity, ...application['activity-alias']]
    .flatMap((activity) => activity['intent-filter'] ?? [])
    .flatMap((intentFilter) => listNames(intentFilter.action));

  expect(actions).toEqual(
    expect.arrayContaining([
      'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
      'android.intent.action.VIEW_PERMISSION_USAGE',
    ]),
  );
});

test('a store build rejects the placeholder application id', ({ skip }) => {
  skip(createAppConfig('.').android.package !== 'com.example.foodjournal', 'APPLICATION_ID is set');
  vi.stubEnv('EAS_BUILD_PROFILE', 'production');

  expect(() => createAppConfig('.')).toThrow('APPLICATION_ID is the placeholder');
});

test('a store build rejects an API address without https', () => {
  vi.stubEnv('EAS_BUILD_PROFILE', 'production');
  vi.stubEnv('EXPO_PUBLIC_API_URL', 'http://192.168.1.2:3000');

  expect(() => createAppConfig('.')).toThrow('EXPO_PUBLIC_API_URL is not an https URL');
});
