import { accentColours } from '@portal/domain';
import { useSyncExternalStore } from 'react';
import { Appearance, useWindowDimensions } from 'react-native';
import { deviceStorage } from '@/platform/device-storage';

const light = {
  page: '#F6F7F5',
  surface: '#FFFFFF',
  hover: '#EFF2F1',
  hairline: '#DFE3E2',
  border: '#7A8591',
  scrim: 'rgba(16, 21, 26, 0.5)',
  text: '#17212B',
  muted: '#55616D',
  mutedWash: '#ECEFEE',
  accent: '#1F4E79',
  accentWash: '#E6EEF6',
  onAccent: '#FFFFFF',
  good: '#1B6B47',
  goodWash: '#E3F2EA',
  warning: '#855400',
  warningWash: '#FBF0D9',
  bad: '#B3261E',
  badWash: '#FBE9E7',
  brand: '#16344F',
  brandRaised: '#27496A',
  brandMark: '#74CDA0',
  onBrand: '#FFFFFF',
  onBrandMuted: '#BFD0E0',
  onBrandBad: '#FFB9B2',
};

export type Colours = typeof light;

const dark: Colours = {
  page: '#10151A',
  surface: '#1A2128',
  hover: '#222B34',
  hairline: '#2C3640',
  border: '#76828E',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#E9EDF0',
  muted: '#A3AEB8',
  mutedWash: '#262F38',
  accent: '#8DBBEA',
  accentWash: '#1E3042',
  onAccent: '#10151A',
  good: '#74CDA0',
  goodWash: '#19312A',
  warning: '#E6B85C',
  warningWash: '#352C19',
  bad: '#F39A92',
  badWash: '#3A2325',
  brand: '#172A3D',
  brandRaised: '#27415C',
  brandMark: '#74CDA0',
  onBrand: '#FFFFFF',
  onBrandMuted: '#BFD0E0',
  onBrandBad: '#FFB9B2',
};

/** A meaning that has both a colour and a wash to set it on. */
export type Tone = 'muted' | 'accent' | 'good' | 'warning' | 'bad';

export const RADIUS = { control: 8, card: 12 } as const;
export const TARGET = 44;

// Read once and then only from events. `useColorScheme` asks at every render, and in Chromium a render that
// asks just after a change uses the change up, so the rest of the screen never hears of it.
let isDark = Appearance.getColorScheme() === 'dark';
const listeners = new Set<() => void>();

Appearance.addChangeListener(({ colorScheme }) => {
  isDark = colorScheme === 'dark';
  for (const listener of listeners) listener();
});

function withAccent(accent: string | null): { accent: string | null; light: Colours; dark: Colours } {
  const shades = accent ? accentColours(accent) : undefined;
  return { accent, light: { ...light, ...shades?.light }, dark: { ...dark, ...shades?.dark } };
}

// Remembered on the device, so that the first paint is already in the firm's colour.
let themes = withAccent(deviceStorage.get('accent'));

export function showAccent(accent: string | null): void {
  if (accent === themes.accent) return;
  themes = withAccent(accent);
  deviceStorage.set('accent', accent);
  for (const listener of listeners) listener();
}

function onThemeChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useIsDark(): boolean {
  return useSyncExternalStore(onThemeChange, () => isDark);
}

export function useColours(): Colours {
  return useSyncExternalStore(onThemeChange, () => (isDark ? themes.dark : themes.light));
}

/** `isWide` has a sidebar, dialogs and tables. `isVeryWide` also sets a list beside its detail. */
export function useWidth(): { isWide: boolean; isVeryWide: boolean } {
  const { width } = useWindowDimensions();
  return { isWide: width >= 800, isVeryWide: width >= 1100 };
}
