import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { readByPoppler } from './testing/poppler';
import { of, signingDesk } from './testing/signing-desk';

const samples = process.env.PORTAL_SAMPLES;
const read = (name) => readFileSync(join(samples, 'files', name));
const VALID = 'Signature Validation: Signature is Valid.';
const A4_UPRIGHT = { width: 331, height: 468 };

async function signThrough({ staff, ann, sending }, name) {
  const letter = await ann.sign(await staff.call('sendLetter', await sending(read(name))));
  const bytes = await ann.api.call('getSignedCopy', of(letter));
  return { letter, bytes, copy: await readByPoppler(bytes), original: await readByPoppler(read(name)) };
}

describe.skipIf(!samples)('real PDFs as letters', () => {
  test('rows 21 and 22: each is refused at sending, or signs through looking the same, under a seal that one byte breaks', async () => {
    const desk = await signingDesk();
    const names = readdirSync(join(samples, 'files')).filter((name) => name.endsWith('.pdf'));
    expect(names).toEqual(
      expect.arrayContaining(['pdf-rotated-4-ways.pdf', 'pdf-scan-rotated.pdf', 'pdf-cropped.pdf']),
    );
    expect(
      await desk.staff.refusal('sendLetter', await desk.sending(read('pdf-password-rc4.pdf'))),
    ).toMatchObject({
      code: 'unsupported_file',
      message: expect.stringContaining('needs a password'),
    });

    for (const name of names.filter((name) => name !== 'pdf-password-rc4.pdf')) {
      const { letter, bytes, copy, original } = await signThrough(desk, name);
      expect([letter.pageCount, copy.pageCount], name).toEqual([original.pageCount, original.pageCount + 1]);
      for (let page = 1; page <= original.pageCount; page++) {
        expect(copy.look(page), `${name}, page ${page}`).toEqual(original.look(page));
      }
      expect(copy.text(1, original.pageCount), name).toBe(original.text(1, original.pageCount));
      expect(copy.look(copy.pageCount), name).toMatchObject(A4_UPRIGHT);
      expect(copy.text(copy.pageCount), name).toContain(letter.docHash);
      expect(copy.attachment().equals(read(name)), name).toBe(true);

      const seals = copy.signatures();
      expect(seals, name).toHaveLength(1);
      for (const line of [
        VALID,
        'ETSI.CAdES.detached',
        'Total document signed',
        'Common Name: Example & Co',
      ]) {
        expect(seals[0], name).toContain(line);
      }
      bytes[bytes.lastIndexOf('endstream', bytes.length / 2) - 5] ^= 1;
      expect((await readByPoppler(bytes)).signatures()[0], name).toContain('Digest Mismatch');
    }
  }, 180_000);

  test('row 23: the signatures that a PDF came with stay valid in the original', async () => {
    const desk = await signingDesk();
    const { letter } = await signThrough(desk, 'pdf-already-signed.pdf');
    const stored = await desk.ann.api.call('getContent', { params: { documentId: letter.documentId } });
    expect(stored.equals(read('pdf-already-signed.pdf'))).toBe(true);
    expect((await readByPoppler(stored)).signatures()).toEqual([
      expect.stringContaining(VALID),
      expect.stringContaining(VALID),
    ]);
  });

  test('row 25: what was typed into a form is still there', async () => {
    const { copy } = await signThrough(await signingDesk(), 'pdf-form-libreoffice.pdf');
    expect(copy.text(1)).toContain('Alice');
  });
});
