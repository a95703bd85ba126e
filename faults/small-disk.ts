import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, type TestContext } from 'vitest';

export interface SmallDisk {
  /** Takes all the space that is left, but for `spareBytes`. */
  fill(spareBytes?: number): void;
  makeRoom(): void;
}

/** Mounts 32 MB of memory at `folder`, so that writes meet a real ENOSPC. Skips the test where it may not mount. */
export function mountSmallDisk(folder: string, { skip }: TestContext): SmallDisk {
  mkdirSync(folder, { recursive: true });
  const { status } = spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=32m,mode=755', 'tmpfs', folder]);
  skip(status !== 0, 'Mounting a small disk needs root on Linux.');
  onTestFinished(() => void execFileSync('umount', ['--lazy', folder]));

  const filler = join(folder, 'filler');
  return {
    fill(spareBytes = 0) {
      writeFileSync(`${filler}.spare`, Buffer.alloc(spareBytes));
      const { blocks, bsize } = statfsSync(folder);
      expect(() => writeFileSync(filler, Buffer.alloc(blocks * bsize), { flag: 'a' })).toThrow('ENOSPC');
      rmSync(`${filler}.spare`);
    },
    makeRoom: () => rmSync(filler),
  };
}
