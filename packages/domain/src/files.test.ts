import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  fileNameFor,
  formatSize,
  MAX_FILE_BYTES,
  sizeProblem,
  titleFromFileName,
  typeOfContent,
} from './files';
import { SEEDED } from './testing/arbitraries';

test.each([
  ['<html>expected a %PDF- header</html>', null],
  ['%PDF-1.7', 'application/pdf'],
  [`${' '.repeat(1019)}%PDF-2.0`, 'application/pdf'],
  [`${' '.repeat(1020)}%PDF-2.0`, null],
  ['\xff\xd8\xff\xe1 %PDF-', 'image/jpeg'],
  ['\x89PNG\r\n\x1a\n', 'image/png'],
  ['\0\0\0\x18ftypheic', 'image/heic'],
  ['\0\0\0\x18ftypmp42', null],
  ['PK\x03\x04 a.pdf %PDF-1.4', null],
  ['', null],
])('the type is told from the first bytes (%#)', (head, type) => {
  expect(typeOfContent(Buffer.from(head, 'latin1'))).toBe(type);
});

test('20 MB is taken, and a byte more is never called 20 MB', () => {
  expect([1, MAX_FILE_BYTES].map(sizeProblem)).toEqual([null, null]);
  expect(sizeProblem(0)).toBe('This file is empty.');
  expect(sizeProblem(MAX_FILE_BYTES + 1)).toContain('is 20.1 MB');
  expect([1, 860_000, 1_023_500, MAX_FILE_BYTES].map(formatSize)).toEqual([
    '1 kB',
    '840 kB',
    '1.0 MB',
    '20.0 MB',
  ]);
});

test.each([
  ['Scan.JPG', 'Scan.pdf'],
  ['2025/26: "final"', '2025-26- -final-.pdf'],
  ['...', 'Document.pdf'],
  ['nul', 'nul-.pdf'],
  ['Con.2026', 'Con-.2026.pdf'],
  ['Contract', 'Contract.pdf'],
  ['invoice\u202efdp.exe', 'invoice-fdp.exe.pdf'],
  ['half \ud83e', 'half -.pdf'],
])('%s is saved as %s', (title, name) => expect(fileNameFor(title, 'application/pdf')).toBe(name));

test('any title gives a name that a file system takes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 160, size: 'max' }), (title) => {
      const name = fileNameFor(title, 'image/jpeg');
      expect(name).toMatch(/^[^.\s][^\\/:*?"<>|\p{Cc}]*\.jpg$/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(245);
    }),
    SEEDED,
  );
});

test.each([
  ['bank_statement  March.pdf', 'bank statement March'],
  ['Accounts 31.03.2026', 'Accounts 31.03.2026'],
  ['song.mp3', 'song'],
  ['.pdf', 'Document'],
  [`${'a'.repeat(159)}🧾.pdf`, 'a'.repeat(159)],
])('a picked file gets a title (%#)', (name, title) => expect(titleFromFileName(name)).toBe(title));
