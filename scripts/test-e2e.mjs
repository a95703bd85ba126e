import { runBrowserTests } from './lib/browser-tests.mjs';
import { buildServer } from './lib/build-server.mjs';
import { install } from './lib/install.mjs';

await install();
await buildServer();
process.exitCode = await runBrowserTests(process.argv.slice(2));
