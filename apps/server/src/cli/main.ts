#!/usr/bin/env node
import { systemClock } from '../core/clock';
import { runPortal } from './program';

const { argv, env, stdout, stderr } = process;
process.exitCode = await runPortal(argv.slice(2), { clock: systemClock, env, stdout, stderr });
