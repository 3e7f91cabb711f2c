import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const APP = join(__dirname, '..');
const copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (file: string) => readFileSync(join(copy, file), 'utf8');
const manifest = () => read('android/app/src/main/AndroidManifest.xml');
const infoPlist = () => read('ios/SocialCareShift/Info.plist').replace(/>\s+</g, '><');

beforeAll(() => {
  for (const file of ['app.config.ts', 'package.json', 'assets', 'native']) {
    cpSync(join(APP, file), join(copy, file), { recursive: true });
  }
  symlinkSync(join(APP, '../node_modules'), join(copy, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_GATEWAY_URL: 'https://gateway.example',
    },
  });
}, 180_000);

afterAll(() => rmSync(copy, { recursive: true }));

describe('the Android project', () => {
  test('keeps records out of backups and phone-to-phone transfers', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('android:dataExtractionRules=');
  });

  test('itself asks for the internet and no other permission', () => {
    const granted = manifest()
      .match(/<uses-permission[^>]+>/g)!
      .filter((tag) => !tag.includes('tools:node="remove"'));
    expect(granted).toEqual(['<uses-permission android:name="android.permission.INTERNET"/>']);
  });

  test('allows no cleartext traffic in a release', () => {
    expect(manifest()).not.toMatch(/usesCleartextTraffic="true"|networkSecurityConfig/);
  });

  test('can turn without restarting', () => {
    expect(manifest()).toContain('android:screenOrientation="unspecified"');
    expect(manifest()).toMatch(/android:configChanges="[^"]*orientation\|screenSize/);
  });
});

describe('the iOS project', () => {
  test('asks for no permission', () => {
    expect(infoPlist()).not.toContain('UsageDescription');
  });

  test('allows no cleartext traffic in a release', () => {
    expect(infoPlist()).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
    expect(infoPlist()).toContain('<key>NSAllowsLocalNetworking</key><false/>');
  });

  test("starts from Expo's scene delegate, in portrait", () => {
    expect(infoPlist()).toContain(
      '<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate</string>',
    );
    expect(read('ios/SocialCareShift/AppDelegate.swift')).toContain(
      'ExpoReactNativeFactoryProvider',
    );
    expect(infoPlist()).toContain(
      '<key>EXDefaultScreenOrientationMask</key><string>UIInterfaceOrientationMaskPortrait</string>',
    );
  });

  test('may be woken to send', () => {
    expect(infoPlist()).toMatch(
      /UIBackgroundModes<\/key><array>(<string>\w+<\/string>)*<string>processing/,
    );
    expect(infoPlist()).toContain('<string>com.expo.modules.backgroundtask.processing</string>');
  });

  test('can be held in landscape', () => {
    expect(infoPlist()).toContain('<key>UIRequiresFullScreen</key><true/>');
    expect(infoPlist()).toContain('UIInterfaceOrientationLandscapeLeft');
  });

  test("follows the system's dark mode", () => {
    expect(infoPlist()).toContain('<key>UIUserInterfaceStyle</key><string>Automatic</string>');
  });
});
