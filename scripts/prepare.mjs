import { rmSync } from 'node:fs';
import { join, relative } from 'node:path';
import { buildServer } from './lib/build-server.mjs';
import { buildWeb } from './lib/build-web.mjs';
import { install } from './lib/install.mjs';
import { announce, ROOT } from './lib/programs.mjs';

// npm runs this before it packs the package, for a tarball or from a git URL, and also after each
// install in a checkout. That last needs no build: each command makes what it needs.
const { npm_command: command = '', INIT_CWD: typedIn = ROOT } = process.env;
const isPacking = ['pack', 'publish'].includes(command) || relative(ROOT, typedIn).startsWith('..');

const isGlobalFromGit = process.env._PACOTE_NO_PREPARE_ && process.env.npm_config_global === 'true';
if (isGlobalFromGit && process.env.npm_config_install_links !== 'true') {
  announce('Add --install-links. Without it, npm links the command to a clone that it then deletes.');
  process.exit(1);
}

if (isPacking) {
  await install();
  // Or the chunks of earlier builds would be packed too.
  rmSync(join(ROOT, 'dist'), { recursive: true, force: true });
  await buildServer();
  await buildWeb();
}
