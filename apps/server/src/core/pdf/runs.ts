import bidiFactory from 'bidi-js';
import type { Font } from 'fontkit';
import { fontWith, usualFont, type Weight } from './fonts';

/** A stretch of one line in one font and one direction. */
export interface Run {
  text: string;
  font: Font;
}

interface DirectedRun extends Run {
  /** The bidirectional embedding level: odd is right to left. */
  level: number;
  /** Where it stands on the line, counted in characters from the left. */
  place: number;
}

const bidi = bidiFactory();
const segmenter = new Intl.Segmenter('en-GB');

const PLAIN_LATIN = /^[ -~£À-ſ–—‘’“”·]*$/;
/** fontkit turns round any run in these scripts by itself, digits included. */
const TURNED_BY_FONTKIT = /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Syriac}\p{Script=Thaana}]/u;

export function graphemesOf(text: string): string[] {
  return Array.from(segmenter.segment(text), ({ segment }) => segment);
}

function asCodePoints(grapheme: string): string {
  const codes = Array.from(grapheme, (character) => character.codePointAt(0)?.toString(16).toUpperCase());
  return `[${codes.map((code) => `U+${code}`).join(' ')}]`;
}

function asDrawn({ text, font, level }: DirectedRun): Run {
  const isRightToLeft = level % 2 === 1;
  const graphemes = graphemesOf(text).map(
    (grapheme) =>
      (isRightToLeft && !TURNED_BY_FONTKIT.test(text) && bidi.getMirroredCharacter(grapheme)) || grapheme,
  );
  if (isRightToLeft !== TURNED_BY_FONTKIT.test(text)) graphemes.reverse();
  return { text: graphemes.join(''), font };
}

/** One line's runs, from left to right. What no font can draw is spelt out by its number, never dropped. */
export function runsOf(line: string, weight: Weight): Run[] {
  if (PLAIN_LATIN.test(line)) return [{ text: line, font: usualFont(weight) }];

  const text = graphemesOf(line)
    .map((grapheme) => (fontWith(grapheme, weight) ? grapheme : asCodePoints(grapheme)))
    .join('');
  const embedding = bidi.getEmbeddingLevels(text);
  const order = bidi.getReorderedIndices(text, embedding);
  const runs: DirectedRun[] = [];
  for (const { segment, index } of segmenter.segment(text)) {
    const font = fontWith(segment, weight) ?? usualFont(weight);
    const level = embedding.levels[index] ?? 0;
    const last = runs.at(-1);
    if (last?.font === font && last.level === level) last.text += segment;
    else runs.push({ text: segment, font, level, place: order.indexOf(index) });
  }
  return runs.sort((one, other) => one.place - other.place).map(asDrawn);
}
