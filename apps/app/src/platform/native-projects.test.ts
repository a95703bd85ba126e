import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { sharp } from '@/testing/capture-stand-ins';

const nodeRequire = process.getBuiltinModule('module').createRequire(__filename);
const plist = nodeRequire('@expo/plist').default;

const FIRM = {
  PORTAL_APP_NAME: 'Demo & Co',
  PORTAL_APP_ID: 'org.example.firm',
  PORTAL_APP_ICON: './firm.png',
  PORTAL_APPLE_TEAM_ID: 'AB12CD34EF',
  PORTAL_EXPO_PROJECT_ID: '00000000-0000-4000-8000-000000000000',
  PORTAL_GOOGLE_SERVICES_FILE: './firebase.json',
  EXPO_PUBLIC_PORTAL_URL: 'https://portal.example.org',
};

const root = mkdtempSync(join(tmpdir(), 'portal-prebuild-'));
const app = join(root, 'apps/app');
const generated = (file) => join(app, Platform.OS, file);
const read = (file) => readFileSync(generated(file), 'utf8');
const readPlist = (file) => plist.parse(read(file));

function expo(args, settings) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: app,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
  });
}

async function expectFirmIcon(file) {
  const { dominant } = await sharp(generated(file)).stats();
  expect(dominant).toEqual({ r: 248, g: 8, b: 8 });
}

beforeAll(async () => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'targets']) {
    cpSync(name, join(app, name), { recursive: true, filter: (path) => !path.endsWith('Info.plist') });
  }
  symlinkSync(join(process.cwd(), '../../node_modules'), join(root, 'node_modules'));
  writeFileSync(join(app, 'firebase.json'), '{"made_up":true}');
  await sharp({ create: { width: 64, height: 64, channels: 3, background: 'red' } }).toFile(
    join(app, 'firm.png'),
  );
  expo(['prebuild', '--no-install', '--platform', Platform.OS], FIRM);
});

afterAll(() => rmSync(root, { recursive: true, force: true }));

if (Platform.OS === 'android') {
  const manifest = () => read('app/src/main/AndroidManifest.xml');

  test('backups are off, and the font and the scheme are registered', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('android:scheme="clientportal"');
    expect(read('app/src/main/res/font/xml_public_sans.xml')).toMatch(/fontWeight="400".*fontWeight="600"/s);
  });

  test('check 8, row 45: the call service has the microphone and camera types', () => {
    expect(manifest()).toContain(
      '<service android:name="app.notifee.core.ForegroundService" android:exported="false" android:foregroundServiceType="microphone|camera"/>',
    );
  });

  test('check 8: with its libraries’ permissions merged in, the app asks for these and no others', () => {
    const libraries = Object.keys(require('../../package.json').dependencies)
      .map((name) => join(root, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map((file) => readFileSync(file, 'utf8'));
    const asked = [manifest(), ...libraries].join('').matchAll(/<uses-permission[^>]*\.permission\.(\w+)/g);
    const kept = [...new Set([...asked].map(([, name]) => name))].filter(
      (name) => !manifest().includes(`.${name}" tools:node="remove"`),
    );
    expect(kept.sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'BLUETOOTH',
      'BLUETOOTH_CONNECT',
      'CAMERA',
      'CHANGE_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CAMERA',
      'FOREGROUND_SERVICE_MEDIA_PROJECTION',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('row 46: the screen-capture service is switched on, and has the icon that it looks for', () => {
    const library = (file) =>
      readFileSync(join(root, 'node_modules/react-native-webrtc/android/src/main', file), 'utf8');
    expect(library('AndroidManifest.xml')).toContain('android:foregroundServiceType="mediaProjection"');
    const [, flag] = /boolean (enableMediaProjection\w*)/.exec(
      library('java/com/oney/WebRTCModule/WebRTCModuleOptions.java'),
    );
    expect(read('app/src/main/java/org/example/firm/MainApplication.kt')).toMatch(
      new RegExp(`super\\.onCreate\\(\\).*WebRTCModuleOptions\\.getInstance\\(\\)\\.${flag} = true`, 's'),
    );
    const [, icon] = /getIdentifier\("(\w+)"/.exec(
      library('java/com/oney/WebRTCModule/MediaProjectionNotification.java'),
    );
    expect(existsSync(generated(`app/src/main/res/drawable-xxhdpi/${icon}.png`))).toBe(true);
  });

  test('a firm’s name, icon, links and push settings reach the project', async () => {
    expect(read('app/src/main/res/values/strings.xml')).toContain(
      '<string name="app_name">Demo &amp; Co</string>',
    );
    await expectFirmIcon('app/src/main/res/mipmap-xxhdpi/ic_launcher.webp');
    const [links] = /<intent-filter android:autoVerify="true".*?<\/intent-filter>/s.exec(manifest());
    const paths = [
      ...links.matchAll(/scheme="https" android:host="portal.example.org" android:path="(.*?)"/g),
    ];
    expect(paths.map(([, path]) => path)).toEqual(['/invitation', '/reset-password', '/sign-in-link']);
    for (const [, path] of paths) expect(existsSync(`src/app${path}.tsx`)).toBe(true);
    expect(read('app/google-services.json')).toBe('{"made_up":true}');
  });

  test('a server address that is not an origin stops the build, naming the setting', () => {
    expect(() => expo(['config'], { EXPO_PUBLIC_PORTAL_URL: 'portal.example.org' })).toThrow(
      'EXPO_PUBLIC_PORTAL_URL is "portal.example.org", but must look like https://',
    );
  });
}

if (Platform.OS === 'ios') {
  const GROUPS = 'com.apple.security.application-groups';
  const info = () => readPlist('DemoCo/Info.plist');
  const entitlements = () => readPlist('DemoCo/DemoCo.entitlements');
  const project = () => read('DemoCo.xcodeproj/project.pbxproj');

  test('the font and the scheme are registered, and each permission says what it is for', () => {
    expect(info()).toMatchObject({
      UIAppFonts: ['PublicSans_400Regular.ttf', 'PublicSans_600SemiBold.ttf'],
      NSCameraUsageDescription: expect.stringMatching(/^Scan receipts and documents.*calls/),
      NSFaceIDUsageDescription: expect.stringMatching(/^Unlock the app/),
      NSMicrophoneUsageDescription: expect.stringContaining('only in calls'),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Choose photos of receipts/),
    });
    expect(info().CFBundleURLTypes[0].CFBundleURLSchemes).toContain('clientportal');
  });

  test('check 8: a call may keep its sound in the background', () => {
    expect(info().UIBackgroundModes).toEqual(['audio', 'voip']);
  });

  test('row 47: the broadcast extension is a target inside the app, for the same versions of iOS', () => {
    expect(info().RTCScreenSharingExtension).toBe('org.example.firm.screenshare');
    expect(project()).toContain('PRODUCT_BUNDLE_IDENTIFIER = org.example.firm.screenshare;');
    expect(project()).toContain('ScreenShare.appex in Embed Foundation Extensions');
    expect(new Set(project().match(/IPHONEOS_DEPLOYMENT_TARGET = .*/g)).size).toBe(1);
    expect(readPlist('../targets/screen-share/Info.plist').NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.broadcast-services-upload',
      NSExtensionPrincipalClass: '$(PRODUCT_MODULE_NAME).SampleHandler',
      RPBroadcastProcessMode: 'RPBroadcastProcessModeSampleBuffer',
    });
  });

  test('row 47: the app and the extension share one app group', () => {
    const extension = readPlist('.targets/ScreenShare/generated.entitlements');
    expect([[info().RTCAppGroupIdentifier], entitlements()[GROUPS], extension[GROUPS]]).toEqual(
      Array(3).fill(['group.org.example.firm']),
    );
  });

  test('row 47: the extension uses the socket, headers and marks that its readers expect', () => {
    const source = (file) => readFileSync(file, 'utf8');
    const library = ['ScreenCaptureController.m', 'ScreenCapturer.m']
      .map((file) => source(join(root, 'node_modules/react-native-webrtc/ios/RCTWebRTC', file)))
      .join('');
    const readers = library + source('src/platform/calls/broadcast.ts');
    const names = (text) =>
      new Set(text.match(/(?<=["'])(rtc_\w+|Content-Length|Buffer-\w+|broadcast-\w+)/g));
    expect(names(readers).size).toBe(8);
    expect(names(source('targets/screen-share/SampleHandler.swift'))).toEqual(names(readers));
  });

  test('a firm’s name, icon, team, links and push settings reach the project', async () => {
    expect(info().CFBundleDisplayName).toBe('Demo & Co');
    await expectFirmIcon('DemoCo/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png');
    expect(project().match(/DEVELOPMENT_TEAM = "?AB12CD34EF/g)).toHaveLength(4);
    expect(entitlements()).toMatchObject({
      'com.apple.developer.associated-domains': ['applinks:portal.example.org'],
      'aps-environment': 'development',
    });
  });
}
