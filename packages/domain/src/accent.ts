export const USUAL_ACCENT = '#1F4E79';

export interface AccentColours {
  accent: string;
  accentWash: string;
  brand: string;
  brandRaised: string;
}

const WHITE = '#FFFFFF';
const BLACK = '#000000';
/** The grounds that are hardest on the accent: the darkest in the light theme, the lightest in the dark. */
const LIGHT_GROUND = '#E0E0E0';
const DARK_GROUND = '#383838';
const DARK_SURFACE = '#1A2128';

function channelsOf(colour: string): number[] {
  return [1, 3, 5].map((at) => Number.parseInt(colour.slice(at, at + 2), 16));
}

function luminance(colour: string): number {
  const [red = 0, green = 0, blue = 0] = channelsOf(colour)
    .map((channel) => channel / 255)
    .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** As WCAG 2.2 defines it. */
export function contrastRatio(one: string, other: string): number {
  const levels = [luminance(one) + 0.05, luminance(other) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

function mix(colour: string, other: string, share: number): string {
  const target = channelsOf(other);
  const mixed = channelsOf(colour).map((channel, at) =>
    Math.round(channel + ((target[at] ?? 0) - channel) * share),
  );
  return `#${mixed.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

/** The nearest shade, on the way to `towards`, that stands out this much from `ground`. */
function shade(colour: string, towards: string, ground: string, ratio: number): string {
  const shades = Array.from({ length: 50 }, (_, step) => mix(colour, towards, step / 50));
  const isOnTheRightSide = (candidate: string): boolean =>
    luminance(candidate) > luminance(ground) === (towards === WHITE);
  return (
    shades.find((candidate) => isOnTheRightSide(candidate) && contrastRatio(candidate, ground) >= ratio) ??
    towards
  );
}

/** Shades of a firm's colour for both themes. Whatever it chooses, text stays readable. */
export function accentColours(chosen: string | null): Record<'light' | 'dark', AccentColours> {
  const colour = chosen ?? USUAL_ACCENT;
  const deep = shade(colour, BLACK, WHITE, 9);
  return {
    light: {
      accent: shade(colour, BLACK, LIGHT_GROUND, 4.5),
      accentWash: mix(colour, WHITE, 0.9),
      brand: mix(deep, BLACK, 0.25),
      brandRaised: deep,
    },
    dark: {
      accent: shade(colour, WHITE, DARK_GROUND, 5.5),
      accentWash: mix(deep, DARK_SURFACE, 0.65),
      brand: mix(deep, DARK_SURFACE, 0.6),
      brandRaised: mix(deep, DARK_SURFACE, 0.15),
    },
  };
}
