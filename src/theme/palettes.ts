const dark = {
  surface: '#111312',
  'surface-raised': '#1c1f1d',
  'surface-selected': '#2a2e2b',
  outline: '#2a2e2b',
  content: '#f5f7f5',
  'content-muted': '#a6ada8',
  accent: '#5fd08a',
  'on-accent': '#06210f',
  'accent-subtle': '#17301f',
  warning: '#f2b84b',
  'warning-subtle': '#33290f',
  danger: '#ff8177',
  'danger-subtle': '#3a1a17',
  'on-picture': '#ffffff',
};

export type ColorToken = keyof typeof dark;
export type Palette = Record<ColorToken, string>;
export type ColorScheme = 'dark' | 'light';

const light: Palette = {
  surface: '#ffffff',
  'surface-raised': '#f3f5f2',
  'surface-selected': '#ffffff',
  outline: '#e3e7e2',
  content: '#121513',
  'content-muted': '#59625b',
  accent: '#17733f',
  'on-accent': '#ffffff',
  'accent-subtle': '#e3f3e8',
  warning: '#835400',
  'warning-subtle': '#fdf1d6',
  danger: '#b92d22',
  'danger-subtle': '#fde9e6',
  'on-picture': '#ffffff',
};

/** Each token is also a Tailwind colour: `bg-surface`, `text-content-muted`. */
export const palettes: Record<ColorScheme, Palette> = { dark, light };
