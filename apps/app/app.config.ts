import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, type ConfigPlugin, withMainApplication } from 'expo/config-plugins';

const regular = '../../node_modules/@expo-google-fonts/public-sans/400Regular/PublicSans_400Regular.ttf';
const semibold = '../../node_modules/@expo-google-fonts/public-sans/600SemiBold/PublicSans_600SemiBold.ttf';
const cameraPermission = 'Scan receipts and documents, and be seen in calls with your accountant.';
const faceIDPermission = 'Unlock the app, if you turn on its lock in Settings.';
const microphonePermission = 'The microphone is used only in calls with your accountant.';

/** A firm's own settings: see docs/phones.md. */
function setting(name: string, form?: RegExp, example?: string): string | undefined {
  const value = process.env[name]?.trim() || undefined;
  if (value && form && !form.test(value))
    throw new Error(`${name} is "${value}", but must look like ${example}`);
  return value;
}

const appId = setting('PORTAL_APP_ID') ?? 'org.example.clientportal';
const appGroup = `group.${appId}`;
const portalUrl = setting(
  'EXPO_PUBLIC_PORTAL_URL',
  /^https?:\/\/[^/\s?#]+$/,
  'https://portal.yourfirm.co.uk',
);
const linkHost = portalUrl?.startsWith('https:') ? new URL(portalUrl).hostname : undefined;
const pushProjectId = setting('PORTAL_EXPO_PROJECT_ID');

/** Only the links in e-mails, so that payment pages and downloads stay in the browser. */
const LINK_PATHS = ['/invitation', '/reset-password', '/sign-in-link'];

const androidPermissions = (...names: string[]): string[] =>
  names.map((name) => `android.permission.${name}`);

/** Android 14 refuses screen capture without this service, which react-native-webrtc leaves off. */
const withScreenCaptureService: ConfigPlugin = (expo) =>
  withMainApplication(expo, (mod) => {
    const line =
      'com.oney.WebRTCModule.WebRTCModuleOptions.getInstance().enableMediaProjectionService = true';
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: `    ${line}`,
      tag: 'screen-capture-service',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '//',
    }).contents;
    return mod;
  });

const config: ExpoConfig = {
  name: setting('PORTAL_APP_NAME') ?? 'Client Portal',
  slug: 'accountant-client-portal',
  scheme: 'clientportal',
  version: '0.1.0',
  icon: setting('PORTAL_APP_ICON') ?? './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    appleTeamId: setting('PORTAL_APPLE_TEAM_ID', /^[A-Z\d]{10}$/, 'AB12CD34EF'),
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    entitlements: {
      'com.apple.security.application-groups': [appGroup],
    },
    infoPlist: {
      UIBackgroundModes: ['audio', 'voip'],
      RTCAppGroupIdentifier: appGroup,
      RTCScreenSharingExtension: `${appId}.screenshare`,
    },
  },
  android: {
    package: appId,
    // A backup would restore the app's files without the keystore entry that goes with them.
    allowBackup: false,
    googleServicesFile: setting('PORTAL_GOOGLE_SERVICES_FILE'),
    permissions: androidPermissions(
      'BLUETOOTH_CONNECT',
      'CHANGE_NETWORK_STATE',
      'FOREGROUND_SERVICE_MEDIA_PROJECTION',
      'POST_NOTIFICATIONS',
    ),
    // Asked for by the template and the call libraries, for features that are not used.
    blockedPermissions: androidPermissions(
      'ACCESS_NOTIFICATION_POLICY',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
    ),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: LINK_PATHS.map((path) => ({ scheme: 'https', host: linkHost, path })),
          },
        ]
      : undefined,
  },
  extra: pushProjectId ? { eas: { projectId: pushProjectId } } : undefined,
  web: { output: 'single', lang: 'en-GB' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission, configureAndroidBackup: false }],
    ['expo-local-authentication', { faceIDPermission }],
    '@react-native-community/datetimepicker',
    [
      'expo-image-picker',
      // `microphonePermission: false` would block the microphone for the whole app, calls included.
      {
        cameraPermission,
        photosPermission: 'Choose photos of receipts and documents to send to your accountant.',
        microphonePermission,
      },
    ],
    ['react-native-document-scanner-plugin', { cameraPermission }],
    ['@config-plugins/react-native-webrtc', { cameraPermission, microphonePermission }],
    [
      'react-native-notify-kit',
      {
        android: {
          foregroundService: { types: ['microphone', 'camera'] },
          // react-native-webrtc looks its screen-capture notification's icon up by this name, and ships none.
          icons: [{ name: 'ic_notification', path: './assets/notification-icon.png', type: 'small' }],
        },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png' }],
    '@bacons/apple-targets',
    [
      'expo-font',
      {
        ios: { fonts: [regular, semibold] },
        android: {
          fonts: [
            {
              fontFamily: 'Public Sans',
              fontDefinitions: [
                { path: regular, weight: 400 },
                { path: semibold, weight: 600 },
              ],
            },
          ],
        },
      },
    ],
  ],
};

export default withScreenCaptureService(config);
