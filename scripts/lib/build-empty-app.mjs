import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { compressAll, exportForWeb } from './build-web.mjs';
import { ROOT } from './programs.mjs';
import { fingerprint, whenStale } from './stamps.mjs';

const APP = join(ROOT, 'dist/empty-app');

const FILES = {
  'package.json': JSON.stringify({
    name: 'empty-app',
    main: 'expo-router/entry',
    dependencies: { expo: '*', 'expo-router': '*', 'react-dom': '*', 'react-native-web': '*' },
  }),
  'app.json': JSON.stringify({ expo: { web: { output: 'single' }, plugins: ['expo-router'] } }),
  'metro.config.js': `module.exports = require('expo/metro-config').getDefaultConfig(__dirname);
module.exports.watchFolders = [${JSON.stringify(join(ROOT, 'node_modules'))}];`,
  'app/_layout.js': `import { Stack } from 'expo-router';
export default () => <Stack screenOptions={{ headerShown: false }} />;`,
  'app/index.js': `import { Text } from 'react-native';
export default () => <Text role="heading">Empty</Text>;`,
};

async function bundle() {
  await mkdir(join(APP, 'app'), { recursive: true });
  for (const [name, text] of Object.entries(FILES)) await writeFile(join(APP, name), text);
  await exportForWeb('Building an empty app to compare with', APP, join(APP, 'web'));
  await compressAll(join(APP, 'web'));
}

/** The benchmark's baseline: one line of text under expo-router, from the installed packages, with Expo's defaults. */
export async function buildEmptyApp() {
  const inputs = fingerprint(['package-lock.json', 'scripts/lib/build-empty-app.mjs']);
  await whenStale('dist/.empty-app-inputs', inputs, bundle, 'dist/empty-app/web/index.html');
}
