#!/usr/bin/env node
import { systemClock } from '../core/clock';
import { runPortal } from './program';

const { argv, env, stdout, stderr } = process;
// A log that cannot be written, as on a full disk, must not end the server.
stderr.on('error', () => {});
process.exitCode = await runPortal(argv.slice(2), { clock: systemClock, env, stdout, stderr });
