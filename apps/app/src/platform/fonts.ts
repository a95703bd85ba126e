/** On phones the font is built into the app by expo-font's config plugin. */
export const FONT_FAMILY = 'Public Sans';
