/** A colour with a meaning. Chips, banners and icon tiles show it on its own wash. */
export type Tone = 'accent' | 'neutral' | 'blue' | 'amber' | 'green' | 'purple' | 'red';
export type TextColor = Tone | 'text' | 'muted' | 'onFill';
type SurfaceColor = 'page' | 'card' | 'raised' | 'border' | 'fill' | 'scrim' | 'pressed';

const METRICS = {
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 },
  radius: { button: 12, input: 14, card: 16, sheet: 24, round: 999 },
  /** Sized for a gloved thumb: the next step is `main`, and no target is under `min`. */
  target: { main: 56, min: 48 },
  /** Keeps lines readable on a tablet or in landscape. */
  contentWidth: 640,
  motionMillis: 200,
} as const;

export type Theme = typeof METRICS & {
  dark: boolean;
  colors: Record<TextColor | SurfaceColor, string>;
  washes: Record<Tone, string>;
};

const wash = (color: string): string => `${color}21`;

function themeOf(dark: boolean, colors: Theme['colors'], amberBase = colors.amber): Theme {
  const washes = {
    accent: wash(colors.fill),
    neutral: wash(colors.neutral),
    blue: wash(colors.blue),
    amber: wash(amberBase),
    green: wash(colors.green),
    purple: wash(colors.purple),
    red: wash(colors.red),
  };
  return { ...METRICS, dark, colors, washes };
}

export const DARK = themeOf(true, {
  page: '#0f172a',
  card: '#1e293b',
  raised: '#334155',
  border: '#3d4b61',
  scrim: '#020617b3',
  pressed: '#ffffff29',
  text: '#f1f5f9',
  muted: '#a3b1c6',
  fill: '#f97316',
  onFill: '#0f172a',
  accent: '#fb923c',
  neutral: '#b6c2d0',
  blue: '#7cb6fb',
  amber: '#fbbf24',
  green: '#34d399',
  purple: '#dcaaff',
  red: '#ff8f8f',
});

export const LIGHT = themeOf(
  false,
  {
    page: '#fef7ed',
    card: '#ffffff',
    raised: '#f6ecdc',
    border: '#e7d9c2',
    scrim: '#1c191780',
    pressed: '#1c191724',
    text: '#1c1917',
    muted: '#655e58',
    fill: '#b45309',
    onFill: '#ffffff',
    accent: '#9a4508',
    neutral: '#3f4a5a',
    blue: '#1e40af',
    amber: '#7a3d04',
    green: '#03603f',
    purple: '#5b21b6',
    red: '#a31515',
  },
  // Amber dark enough to read would wash to a muddy brown.
  '#f59e0b',
);
