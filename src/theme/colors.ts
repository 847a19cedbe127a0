export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

interface ToneColors {
  /** Text and icons on `fill` or on a surface; contrast is at least 4.5:1 on both. */
  text: string;
  fill: string;
  /** Map pins and decorative icons. Too light for text. */
  accent: string;
}

export interface Palette {
  primary: string;
  onPrimary: string;
  background: string;
  surface: string;
  /** Lighter than `divider` in both schemes, for a control that sits on a track. */
  raisedSurface: string;
  mutedSurface: string;
  divider: string;
  text: string;
  secondaryText: string;
  outline: string;
  banner: string;
  onBanner: string;
  tones: Record<Tone, ToneColors>;
}

export const lightPalette: Palette = {
  primary: '#2368bd',
  onPrimary: '#ffffff',
  background: '#f5f6fa',
  surface: '#ffffff',
  raisedSurface: '#ffffff',
  mutedSurface: '#f0f4f7',
  divider: '#e3e7ed',
  text: '#2c3e50',
  secondaryText: '#5d6d7e',
  outline: '#8794a3',
  banner: '#2c3e50',
  onBanner: '#ffffff',
  tones: {
    neutral: { text: '#5d6d7e', fill: '#f0f4f7', accent: '#8794a3' },
    info: { text: '#1b5aa8', fill: '#e3f2fd', accent: '#4a90e2' },
    success: { text: '#17703d', fill: '#e8f6ef', accent: '#27ae60' },
    warning: { text: '#8a5300', fill: '#fff3e0', accent: '#f39c12' },
    error: { text: '#b3261e', fill: '#ffeded', accent: '#e74c3c' },
  },
};

export const darkPalette: Palette = {
  primary: '#8bbcf5',
  onPrimary: '#0d2440',
  background: '#141d26',
  surface: '#1a252f',
  raisedSurface: '#4a627a',
  mutedSurface: '#22303d',
  divider: '#2c3e50',
  text: '#e8edf2',
  secondaryText: '#a5b3c2',
  outline: '#8794a3',
  banner: '#34495e',
  onBanner: '#ffffff',
  tones: {
    neutral: { text: '#a5b3c2', fill: '#22303d', accent: '#8794a3' },
    info: { text: '#8bbcf5', fill: '#17324f', accent: '#4a90e2' },
    success: { text: '#74d99f', fill: '#15362a', accent: '#27ae60' },
    warning: { text: '#ffc266', fill: '#3d2e12', accent: '#f39c12' },
    error: { text: '#ff9d94', fill: '#44201f', accent: '#e74c3c' },
  },
};

/** Returns `hexColor` (#rrggbb) as #rrggbbaa, with `opacity` from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

/** A foreground colour, for text and icons. */
export type ColorName = 'text' | 'secondaryText' | 'primary' | 'onPrimary' | 'onBanner' | Tone;

export function getColor(palette: Palette, name: ColorName): string {
  switch (name) {
    case 'text':
    case 'secondaryText':
    case 'primary':
    case 'onPrimary':
    case 'onBanner':
      return palette[name];
    default:
      return palette.tones[name].text;
  }
}
