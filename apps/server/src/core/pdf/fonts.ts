import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font, type GlyphRun } from 'fontkit';
import { LRUCache } from 'lru-cache';

export type Weight = 'regular' | 'strong';

const UNIFONT = '@fontsource/unifont/files/unifont-latin-400-normal.woff';

/** In order of choice. Unifont is coarse, but has a letter for nearly every living script. */
const FILES: Record<Weight, readonly [string, ...string[]]> = {
  regular: [
    '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
    '@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf',
    '@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-400-normal.woff',
    UNIFONT,
  ],
  strong: [
    '@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf',
    '@expo-google-fonts/noto-sans-arabic/600SemiBold/NotoSansArabic_600SemiBold.ttf',
    '@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-600-normal.woff',
    UNIFONT,
  ],
};

const WORDS_REMEMBERED = 2000;

const opened = new Map<string, Font>();

/** Shaping words is half the work of an invoice, and pdfkit remembers them for only one document. */
function rememberingWords(font: Font): Font {
  const layout = font.layout.bind(font);
  const runs = new LRUCache<string, GlyphRun>({ max: WORDS_REMEMBERED, memoMethod: (word) => layout(word) });
  const remembered = (word: string): GlyphRun => {
    const run = runs.memo(word);
    // pdfkit scales the positions in place.
    return Object.create(run, { positions: { value: run.positions.map((position) => ({ ...position })) } });
  };
  font.layout = (word: string, ...options: unknown[]) =>
    options.some(Boolean) ? Reflect.apply(layout, font, [word, ...options]) : remembered(word);
  return font;
}

function open(file: string): Font {
  const font =
    opened.get(file) ??
    rememberingWords(create(readFileSync(createRequire(import.meta.url).resolve(file))) as Font);
  opened.set(file, font);
  return font;
}

export function usualFont(weight: Weight): Font {
  return open(FILES[weight][0]);
}

/** The first font that has all of these characters. A font is read only when those before it fall short. */
export function fontWith(characters: string, weight: Weight): Font | undefined {
  const codePoints = Array.from(characters, (character) => character.codePointAt(0) ?? 0);
  const file = FILES[weight].find((file) =>
    codePoints.every((point) => open(file).hasGlyphForCodePoint(point)),
  );
  return file === undefined ? undefined : open(file);
}
