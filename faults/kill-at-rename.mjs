// Loaded before the portal. It is killed at the Nth of the moments just before and just after a rename.
import blockingFiles from 'node:fs';
import files from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';

const { rename } = files;
const { renameSync } = blockingFiles;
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
blockingFiles.renameSync = (from, to) => {
  pass();
  renameSync(from, to);
  pass();
};
syncBuiltinESMExports();
