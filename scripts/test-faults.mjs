import { buildServer } from './lib/build-server.mjs';
import { install } from './lib/install.mjs';
import { run, tool } from './lib/programs.mjs';

await install();
await buildServer();
process.exitCode = await run([
  ...tool('vitest'),
  'run',
  '--config=faults/vitest.config.ts',
  ...process.argv.slice(2),
]);
