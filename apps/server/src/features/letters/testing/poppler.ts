import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { temporaryFolder } from '../../../testing/vitest';

/** A PDF as poppler reads it, which shares no code with what wrote it. */
export async function readByPoppler(bytes: Uint8Array) {
  const folder = await temporaryFolder();
  const path = join(folder, 'file.pdf');
  writeFileSync(path, bytes);
  function run(program: string, ...args: (string | number)[]): Buffer {
    const { error, stdout } = spawnSync(program, args.map(String), { maxBuffer: 1e8 });
    if (error) throw error;
    return stdout;
  }
  const picture = (page: number): Buffer =>
    run('pdftoppm', '-r', 40, '-cropbox', '-f', page, '-l', page, path);

  return {
    pageCount: Number(/^Pages: +(\d+)/m.exec(run('pdfinfo', path).toString())?.[1]),
    /** With each run of white space as one space. */
    text: (first: number, last = first, order = '-raw') =>
      run('pdftotext', order, '-f', first, '-l', last, path, '-').toString().replace(/\s+/g, ' '),
    /** The size of a page as it is shown, and a hash of its pixels. */
    look(page: number) {
      const ppm = picture(page);
      const [, width, height] = ppm.toString('latin1', 0, 20).split(/\s/).map(Number);
      if (!width) throw new Error(`Page ${page} could not be drawn.`);
      return { width, height, pixels: createHash('sha256').update(ppm).digest('hex') };
    },
    signatures: () =>
      run('pdfsig', '-nocert', path)
        .toString()
        .split(/^Signature #\d+:$/m)
        .slice(1),
    attachment() {
      run('pdfdetach', '-savefile', 'Original.pdf', '-o', join(folder, 'attached'), path);
      return readFileSync(join(folder, 'attached'));
    },
  };
}
