import { execFileSync } from 'node:child_process';
import { expo as config } from '../../app/app.json';
import { testOn } from './phone';

/** What the plugins make of the app's config. It needs no SDK, and writes no file. */
function nativeConfig() {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const printed = execFileSync(process.execPath, command, { cwd: `${__dirname}/../../app`, env });
  return JSON.parse(printed)._internal.modResults;
}

testOn('ios')('every prompt that the plugins add is our own, and links and tablets are set up', () => {
  const { infoPlist } = nativeConfig().ios;
  const prompts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(prompts)).toEqual(config.locales.en.ios);
  expect(infoPlist).toMatchObject({
    CFBundleLocalizations: ['en', 'es'],
    CFBundleURLTypes: [{ CFBundleURLSchemes: expect.arrayContaining(['walkboard']) }],
    UIUserInterfaceStyle: 'Automatic',
  });
  expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
});

testOn('android')(
  'the manifest drops the permissions that the app has no use for, and allows no backup',
  () => {
    const { application, 'uses-permission': permissions } = nativeConfig().android.manifest.manifest;
    const asked = permissions.filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(asked.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(application[0].$['android:allowBackup']).toBe('false');
    expect(application[0].activity[0]['intent-filter']).toContainEqual(
      expect.objectContaining({ data: [{ $: { 'android:scheme': 'walkboard' } }] }),
    );
  },
);
