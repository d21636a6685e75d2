const light = {
  background: '#efeff4',
  sheet: '#efeff4',
  card: '#ffffff',
  raised: '#ffffff',
  fill: '#e3e3e9',
  thumb: '#ffffff',
  label: '#111114',
  secondary: '#63636b',
  separator: '#d6d6db',
  accent: '#0a60db',
  onAccent: '#ffffff',
  meal: '#b45309',
  rest: '#1a7a3c',
  travel: '#5348d0',
  danger: '#c9281f',
  sun: '#d97c06',
  scrim: '#0b1026',
  onPoster: '#ffffff',
};

const dark: Palette = {
  ...light,
  background: '#000000',
  sheet: '#101012',
  card: '#1c1c1e',
  raised: '#262628',
  fill: '#2c2c2e',
  thumb: '#57575c',
  label: '#ffffff',
  secondary: '#a1a1a9',
  separator: '#38383a',
  accent: '#5aa2ff',
  onAccent: '#04152e',
  meal: '#ffa94d',
  rest: '#4cd473',
  travel: '#a29bff',
  danger: '#ff7a70',
  sun: '#ffb020',
};

export type Tone = keyof typeof light;
export type Palette = Record<Tone, string>;

/** Tailwind's settings are made from this module, so each tone is also a class: `bg-card`, `border-accent`. */
export const palettes = { light, dark };

export const typography = {
  display: { fontFamily: 'Nunito_900Black', fontSize: 36, lineHeight: 42 },
  largeTitle: { fontFamily: 'Nunito_900Black', fontSize: 28, lineHeight: 34 },
  title: { fontFamily: 'Nunito_900Black', fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: 'Nunito_800ExtraBold', fontSize: 17, lineHeight: 23 },
  value: { fontFamily: 'Nunito_900Black', fontSize: 15, lineHeight: 20 },
  control: { fontFamily: 'Nunito_800ExtraBold', fontSize: 14, lineHeight: 19 },
  subtitle: { fontFamily: 'Nunito_700Bold', fontSize: 14, lineHeight: 19 },
  small: { fontFamily: 'Nunito_700Bold', fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: 'Nunito_800ExtraBold',
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  rowTitle: { fontFamily: 'Inter_500Medium', fontSize: 16, lineHeight: 21 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: 'Inter_500Medium', fontSize: 9, lineHeight: 14 },
} as const;

/** Navigation and tab bars never scroll away, so their text is capped, as the system's own is. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const radii = { card: 18, poster: 22, sheet: 28 };

export const layout = {
  margin: 16,
  gap: 12,
  rowHeight: 50,
  touchTarget: 44,
  tabBarHeight: 62,
  columnWidth: 600,
};

export const shadows = {
  control: { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.12)' },
  floating: { boxShadow: '0 6px 24px rgba(0, 0, 0, 0.18)' },
};

export const gradients = {
  next: ['#0a56c9', '#4a3fc4'],
  posterShade: [`${light.scrim}00`, `${light.scrim}73`, `${light.scrim}bf`, `${light.scrim}d9`],
} as const;

export const motion = { quickMs: 150, sheetMs: 260, pulseMs: 800 };
