import foxitDingbats from 'pdfjs-dist/standard_fonts/FoxitDingbats.pfb';
import foxitFixed from 'pdfjs-dist/standard_fonts/FoxitFixed.pfb';
import foxitFixedBold from 'pdfjs-dist/standard_fonts/FoxitFixedBold.pfb';
import foxitFixedBoldItalic from 'pdfjs-dist/standard_fonts/FoxitFixedBoldItalic.pfb';
import foxitFixedItalic from 'pdfjs-dist/standard_fonts/FoxitFixedItalic.pfb';
import foxitSerif from 'pdfjs-dist/standard_fonts/FoxitSerif.pfb';
import foxitSerifBold from 'pdfjs-dist/standard_fonts/FoxitSerifBold.pfb';
import foxitSerifBoldItalic from 'pdfjs-dist/standard_fonts/FoxitSerifBoldItalic.pfb';
import foxitSerifItalic from 'pdfjs-dist/standard_fonts/FoxitSerifItalic.pfb';
import foxitSymbol from 'pdfjs-dist/standard_fonts/FoxitSymbol.pfb';
import liberationSansBold from 'pdfjs-dist/standard_fonts/LiberationSans-Bold.ttf';
import liberationSansBoldItalic from 'pdfjs-dist/standard_fonts/LiberationSans-BoldItalic.ttf';
import liberationSansItalic from 'pdfjs-dist/standard_fonts/LiberationSans-Italic.ttf';
import liberationSansRegular from 'pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf';
import jbig2 from 'pdfjs-dist/wasm/jbig2.wasm';
import openjpeg from 'pdfjs-dist/wasm/openjpeg.wasm';

const RESOURCES: Record<string, string> = {
  'FoxitDingbats.pfb': foxitDingbats,
  'FoxitFixed.pfb': foxitFixed,
  'FoxitFixedBold.pfb': foxitFixedBold,
  'FoxitFixedBoldItalic.pfb': foxitFixedBoldItalic,
  'FoxitFixedItalic.pfb': foxitFixedItalic,
  'FoxitSerif.pfb': foxitSerif,
  'FoxitSerifBold.pfb': foxitSerifBold,
  'FoxitSerifBoldItalic.pfb': foxitSerifBoldItalic,
  'FoxitSerifItalic.pfb': foxitSerifItalic,
  'FoxitSymbol.pfb': foxitSymbol,
  'LiberationSans-Bold.ttf': liberationSansBold,
  'LiberationSans-BoldItalic.ttf': liberationSansBoldItalic,
  'LiberationSans-Italic.ttf': liberationSansItalic,
  'LiberationSans-Regular.ttf': liberationSansRegular,
  'jbig2.wasm': jbig2,
  'openjpeg.wasm': openjpeg,
};

/** A font or a decoder for scans that PDF.js asks for by name. They ship with the app. */
export function pdfResource(name: string): string {
  const asset = RESOURCES[name];
  if (asset === undefined) throw new Error(`${name} does not ship with the app`);
  return asset;
}
