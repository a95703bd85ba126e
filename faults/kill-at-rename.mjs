// Loaded before the portal. It is killed at the Nth of the moments just before and just after a rename.
import files from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';

const { rename } = files;
let momentsLeft = Number(process.env.KILL_AT_MOMENT);

function pass() {
  momentsLeft -= 1;
  if (momentsLeft === 0) process.kill(process.pid, 'SIGKILL');
}

files.rename = async (from, to) => {
  pass();
  await rename(from, to);
  pass();
};
syncBuiltinESMExports();
