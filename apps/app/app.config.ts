import type { ExpoConfig } from 'expo/config';

const regular = '../../node_modules/@expo-google-fonts/public-sans/400Regular/PublicSans_400Regular.ttf';
const semibold = '../../node_modules/@expo-google-fonts/public-sans/600SemiBold/PublicSans_600SemiBold.ttf';
const appId = process.env.PORTAL_APP_ID ?? 'org.example.clientportal';
const cameraPermission = 'Scan receipts and documents to send to your accountant.';

const config: ExpoConfig = {
  name: 'Client Portal',
  slug: 'accountant-client-portal',
  scheme: 'clientportal',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: appId, supportsTablet: true },
  // A backup would restore the app's files without the keystore entry that goes with them.
  android: { package: appId, allowBackup: false },
  web: { output: 'single', lang: 'en-GB' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    '@react-native-community/datetimepicker',
    [
      'expo-image-picker',
      // `microphonePermission: false` would block the microphone for the whole app, calls included.
      {
        cameraPermission,
        photosPermission: 'Choose photos of receipts and documents to send to your accountant.',
        microphonePermission: 'The microphone is used only in calls with your accountant.',
      },
    ],
    ['react-native-document-scanner-plugin', { cameraPermission }],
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

export default config;
