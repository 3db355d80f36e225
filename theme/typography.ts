import type { TextStyle } from 'react-native';

/** Embedded at build time by the expo-font config plugin, in weights 400, 500, 700 and 800. */
export const FONT_FAMILY = 'Rubik';

/** Text follows the system font size up to 200%, as WCAG 1.4.4 requires. */
export const MAX_FONT_SCALE = 2;

export const TEXT_VARIANTS = {
  display: { fontSize: 34, lineHeight: 42, fontWeight: '800' },
  headline: { fontSize: 26, lineHeight: 32, fontWeight: '800' },
  title: { fontSize: 19, lineHeight: 25, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  value: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  detail: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  caption: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_VARIANTS;
