import fc from 'fast-check';
import { expect, test } from 'vitest';
import { accentColours, contrastRatio } from './accent';

test('contrast is measured as WCAG does', () => {
  expect(contrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrastRatio('#FFFFFF', '#767676')).toBeCloseTo(4.54, 2);
});

test('a colour that reads well is kept as it is', () => {
  expect(accentColours('#7A1F4E').light.accent).toBe('#7A1F4E');
});

test('whatever colour a firm chooses, text stays readable in both themes', () => {
  const colours = fc
    .integer({ min: 0, max: 0xffffff })
    .map((value) => `#${value.toString(16).padStart(6, '0')}`);
  const check = (colour) => {
    const { light, dark } = accentColours(colour);
    const pairs = [
      ...['#F6F7F5', '#FFFFFF', '#EFF2F1', light.accentWash].map((ground) => [light.accent, ground]),
      ...['#10151A', '#1A2128', '#222B34', dark.accentWash].map((ground) => [dark.accent, ground]),
      ['#55616D', light.accentWash],
      ['#A3AEB8', dark.accentWash],
      ...[light, dark].flatMap(({ brand, brandRaised }) =>
        [brand, brandRaised].map((ground) => ['#BFD0E0', ground]),
      ),
    ];
    for (const [ink, ground] of pairs)
      expect(contrastRatio(ink, ground), `${ink} on ${ground}`).toBeGreaterThanOrEqual(4.5);
  };
  const examples = ['#FFFFFF', '#000000', '#FFFF00', '#0000FF', '#00FF00'].map((colour) => [colour]);
  fc.assert(fc.property(colours, check), { seed: 7, numRuns: 200, examples });
});
