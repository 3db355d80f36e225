export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];
export type ColorScheme = Exclude<Appearance, 'system'>;

export const ACCENTS = ['orange', 'indigo', 'emerald'] as const;
export type Accent = (typeof ACCENTS)[number];

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export interface Colors {
  /** For fills, borders and large text. Small text uses `accentText`, which meets WCAG AA. */
  accent: string;
  accentText: string;
  accentTint: string;
  buttonFill: string;
  dangerFill: string;
  onFill: string;
  page: string;
  card: string;
  field: string;
  border: string;
  text: string;
  mutedText: string;
  errorText: string;
  backdrop: string;
  tones: Record<Tone, { text: string; fill: string }>;
}

type AccentColors = Record<'base' | 'buttonFill', string> &
  Record<'text' | 'tint', Record<ColorScheme, string>>;

export const ACCENT_COLORS: Record<Accent, AccentColors> = {
  orange: {
    base: '#E46A23',
    buttonFill: '#E46A23',
    text: { light: '#B84A0C', dark: '#E46A23' },
    tint: { light: '#FDF3EC', dark: '#241B1A' },
  },
  indigo: {
    base: '#6366F1',
    buttonFill: '#6366F1',
    text: { light: '#4F46E5', dark: '#818CF8' },
    tint: { light: '#EFF0FE', dark: '#1D2136' },
  },
  emerald: {
    base: '#10B981',
    buttonFill: '#047857',
    text: { light: '#047857', dark: '#10B981' },
    tint: { light: '#E7F8F2', dark: '#14292B' },
  },
};

const SCHEME_COLORS = {
  light: {
    page: '#FFFFFF',
    card: '#FFFFFF',
    field: '#F3F4F6',
    border: '#E5E7EB',
    text: '#1F2937',
    mutedText: '#5B6472',
    errorText: '#D90000',
    tones: {
      neutral: { text: '#4B5563', fill: '#F3F4F6' },
      info: { text: '#115E59', fill: '#E0F5F2' },
      success: { text: '#166534', fill: '#DCFCE7' },
      warning: { text: '#92400E', fill: '#FEF3C7' },
      danger: { text: '#991B1B', fill: '#FEE2E2' },
    },
  },
  dark: {
    page: '#0B0E14',
    card: '#151921',
    field: '#1C222D',
    border: '#2A3342',
    text: '#F8FAFC',
    mutedText: '#94A3B8',
    errorText: '#F87171',
    tones: {
      neutral: { text: '#CBD5E1', fill: '#232B38' },
      info: { text: '#38BDF8', fill: '#122A3A' },
      success: { text: '#86EFAC', fill: '#14301F' },
      warning: { text: '#FCD34D', fill: '#33280F' },
      danger: { text: '#FCA5A5', fill: '#3A1A1D' },
    },
  },
};

/** Icon tile colours. A tile's background is its colour at about 10% opacity. */
export const TILE_COLORS = {
  orange: '#E46A23',
  amber: '#D97706',
  green: '#10B981',
  sky: '#0EA5E9',
  blue: '#3B82F6',
  indigo: '#6366F1',
  pink: '#EC4899',
  red: '#EF4444',
  gray: '#7C8798',
};
export type TileColor = keyof typeof TILE_COLORS;

export function createColors(scheme: ColorScheme, accent: Accent): Colors {
  const { base, buttonFill, text, tint } = ACCENT_COLORS[accent];
  return {
    ...SCHEME_COLORS[scheme],
    // The base emerald is under 3:1 on white, so the light scheme uses the button fill.
    accent: scheme === 'light' ? buttonFill : base,
    accentText: text[scheme],
    accentTint: tint[scheme],
    buttonFill,
    dangerFill: '#C81E1E',
    onFill: '#FFFFFF',
    backdrop: 'rgba(5, 7, 10, 0.6)',
  };
}
