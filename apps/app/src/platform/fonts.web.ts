import latin400 from '@fontsource/public-sans/files/public-sans-latin-400-normal.woff2';
import latin600 from '@fontsource/public-sans/files/public-sans-latin-600-normal.woff2';
import extended400 from '@fontsource/public-sans/files/public-sans-latin-ext-400-normal.woff2';
import extended600 from '@fontsource/public-sans/files/public-sans-latin-ext-600-normal.woff2';

const EXTENDED_LATIN = 'U+0100-02FF, U+1E00-1EFF';

const faces: [string, FontFaceDescriptors][] = [
  [latin400, { weight: '400' }],
  [latin600, { weight: '600' }],
  [extended400, { weight: '400', unicodeRange: EXTENDED_LATIN }],
  [extended600, { weight: '600', unicodeRange: EXTENDED_LATIN }],
];

for (const [url, descriptors] of faces) {
  document.fonts.add(new FontFace('Public Sans', `url("${url}")`, { ...descriptors, display: 'swap' }));
}

export const FONT_FAMILY = '"Public Sans", system-ui, sans-serif';
