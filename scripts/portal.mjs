import { pathToFileURL } from 'node:url';
import { buildServer, SERVER_PATH } from './lib/build-server.mjs';
import { buildWeb } from './lib/build-web.mjs';
import { install } from './lib/install.mjs';
import { returnToUsersFolder } from './lib/programs.mjs';

const [command = '', ...args] = process.argv.slice(2);
const isHelp = args.includes('--help') || args.includes('-h');

await install();
await buildServer();
if (['serve', 'demo'].includes(command) && !isHelp) await buildWeb();

// The command runs in this process, so it gets the signals and sets the exit code itself.
returnToUsersFolder();
await import(pathToFileURL(SERVER_PATH).href);
