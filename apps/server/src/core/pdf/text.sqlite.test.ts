import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { drawText, finishPdf, startPdf, widthOfLine, wrapText } from '.';
import { runsOf } from './runs';

const blank = () => startPdf({ title: 'Test', author: 'Test', createdAt: new Date(0) });

async function printed(text) {
  const pdf = blank();
  drawText(pdf, text, { x: 50, y: 50, width: 400 });
  const read = execFileSync('pdftotext', ['-', '-'], { input: await finishPdf(pdf) });
  return read
    .toString()
    .replace(/\p{Cf}/gu, '')
    .trim();
}

test.each(['Siân Glyndŵr', 'Łódź Café Ltd', 'Ольга Нгуен', '王明', 'محمد علي', '김민준', 'דוד לוי'])(
  '%s reads back from the page',
  async (name) => expect(await printed(name)).toBe(name),
);

test('a character that no font has is spelt out', async () => {
  expect(await printed('A \u{10FFFD} B')).toBe('A [U+10FFFD] B');
});

test('right-to-left words stand in reading order beside Latin ones', () => {
  const runs = runsOf('By محمد علي today', 'regular').map(({ text }) => text);
  expect(runs).toEqual(['By ', 'علي', ' ', 'محمد', ' today']);
});

test('a word is as wide in each new document as it was in the first', () => {
  const [first, ...later] = [1, 2, 3].map(() => widthOfLine(blank(), '서울', {}));
  expect(later).toEqual([first, first]);
});

test('wrapping keeps every character, inside the width', () => {
  const pdf = blank();
  const text = `Short words then ${'x'.repeat(90)}\n${'王明'.repeat(30)}`;
  const lines = wrapText(pdf, text, { width: 120 });
  expect(lines.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
  expect(Math.max(...lines.map((line) => widthOfLine(pdf, line, {})))).toBeLessThanOrEqual(120);
});
