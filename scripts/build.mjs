import { buildServer } from './lib/build-server.mjs';
import { buildWeb } from './lib/build-web.mjs';
import { install } from './lib/install.mjs';

await install();
await buildServer();
await buildWeb();
