import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Platform } from 'react-native';

const EXPECTED = {
  android: {
    'app/src/main/AndroidManifest.xml': [
      'android:allowBackup="false"',
      'android:scheme="clientportal"',
      '<uses-permission android:name="android.permission.RECORD_AUDIO"/>',
    ],
    'app/src/main/res/font/xml_public_sans.xml': ['fontWeight="400"', 'fontWeight="600"'],
  },
  ios: {
    'ClientPortal/Info.plist': [
      'PublicSans_400Regular.ttf',
      'PublicSans_600SemiBold.ttf',
      '<string>clientportal</string>',
      '<key>NSCameraUsageDescription</key>\n    <string>Scan receipts and documents',
      '<key>NSPhotoLibraryUsageDescription</key>\n    <string>Choose photos of receipts',
    ],
  },
};

test('the generated native project has the settings that the app relies on', () => {
  const root = mkdtempSync(join(tmpdir(), 'portal-prebuild-'));
  const app = join(root, 'apps/app');
  try {
    for (const name of ['app.config.ts', 'package.json', 'assets'])
      cpSync(name, join(app, name), { recursive: true });
    symlinkSync(join(process.cwd(), '../../node_modules'), join(root, 'node_modules'));
    const args = [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--platform', Platform.OS];
    execFileSync(process.execPath, args, {
      cwd: app,
      stdio: 'pipe',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });

    for (const [file, settings] of Object.entries(EXPECTED[Platform.OS])) {
      const text = readFileSync(join(app, Platform.OS, file), 'utf8');
      for (const setting of settings) expect(text).toContain(setting);
    }
  } finally {
    rmSync(root, { recursive: true, force: true });
  }
});
