import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'saysum-'));
const generated = (path) => readFileSync(join(folder, path), 'utf8');

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(name, join(folder, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: folder,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(folder, { recursive: true }));

test('the iOS project starts through a scene, as iOS 27 demands', () => {
  expect(generated('ios/SaySum/Info.plist')).toMatch(/UIApplicationSceneManifest[^]+EXExpoAppSceneDelegate/);
  expect(generated('ios/SaySum/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
});

test('the Android activity can be resized, and outlives the changes that would end speech', () => {
  const [activity] = generated('android/app/src/main/AndroidManifest.xml').match(
    /<activity [^>]*MainActivity[^>]*>/,
  );
  expect(activity).not.toContain('resizeableActivity="false"');
  expect(/configChanges="(.*?)"/.exec(activity)[1].split('|')).toEqual(
    expect.arrayContaining(
      'fontWeightAdjustment navigation touchscreen colorMode grammaticalGender keyboard fontScale density locale uiMode screenSize smallestScreenSize screenLayout'.split(
        ' ',
      ),
    ),
  );
});

test('both systems offer English and Traditional Chinese for this app alone', () => {
  expect(generated('ios/SaySum/Info.plist')).toMatch(/CFBundleLocalizations[^]+?>en<[^]+?>zh-Hant</);
  expect(generated('android/app/src/main/AndroidManifest.xml')).toContain('@xml/locales_config');
  expect(generated('android/app/src/main/res/xml/locales_config.xml')).toMatch(/"en"[^]+"zh-TW"/);
});
