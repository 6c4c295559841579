import type { Rating } from '@/domain/rating';

/** A rating's color family, or the gray that replaces it when the data is stale or missing. */
export type Tone = Rating | 'Stale';

interface ToneColors {
  fill: string;
  onFill: string;
  /** For text and icons on `tint`, `surface` or `background`. */
  text: string;
  tint: string;
  gradientStart: string;
  gradientEnd: string;
  onGradient: string;
}

export interface Palette {
  background: string;
  surface: string;
  surfaceRaised: string;
  border: string;
  primaryText: string;
  secondaryText: string;
  accent: string;
  onAccent: string;
  seriesSecondary: string;
  scrim: string;
  /** The one table that every rating color comes from. */
  tones: Record<Tone, ToneColors>;
}

export type ColorScheme = 'light' | 'dark';

export const PALETTES: Record<ColorScheme, Palette> = {
  dark: {
    background: '#0A1119',
    surface: '#141F2B',
    surfaceRaised: '#1E2C3B',
    border: '#2B3C4E',
    primaryText: '#F4F8FB',
    secondaryText: '#B0BECC',
    accent: '#46C8F7',
    onAccent: '#04202C',
    seriesSecondary: '#C4B0FF',
    scrim: '#000000B3',
    tones: {
      Ideal: {
        fill: '#3AD695',
        onFill: '#04261A',
        text: '#5FE3A9',
        tint: '#12302B',
        gradientStart: '#0B6549',
        gradientEnd: '#06402F',
        onGradient: '#FFFFFF',
      },
      Caution: {
        fill: '#F5BE2E',
        onFill: '#261B00',
        text: '#FFD35C',
        tint: '#302C1A',
        gradientStart: '#FFD04D',
        gradientEnd: '#EFAE14',
        onGradient: '#261B00',
      },
      Avoid: {
        fill: '#FF7064',
        onFill: '#2B0603',
        text: '#FFA097',
        tint: '#361E22',
        gradientStart: '#AB2119',
        gradientEnd: '#74130F',
        onGradient: '#FFFFFF',
      },
      Stale: {
        fill: '#8494A5',
        onFill: '#0A1119',
        text: '#B0BECC',
        tint: '#1E2C3B',
        gradientStart: '#3D4C5C',
        gradientEnd: '#28343F',
        onGradient: '#FFFFFF',
      },
    },
  },
  light: {
    background: '#EDF2F6',
    surface: '#FFFFFF',
    surfaceRaised: '#E0E9F0',
    border: '#C8D4DE',
    primaryText: '#0B1722',
    secondaryText: '#394B5D',
    accent: '#005A8F',
    onAccent: '#FFFFFF',
    seriesSecondary: '#6B3FC4',
    scrim: '#0B172299',
    tones: {
      Ideal: {
        fill: '#0C8351',
        onFill: '#FFFFFF',
        text: '#065634',
        tint: '#DDF4E8',
        gradientStart: '#0A6644',
        gradientEnd: '#064A32',
        onGradient: '#FFFFFF',
      },
      Caution: {
        fill: '#E5A400',
        onFill: '#261B00',
        text: '#634500',
        tint: '#FFF1C7',
        gradientStart: '#FFD04D',
        gradientEnd: '#EFAE14',
        onGradient: '#261B00',
      },
      Avoid: {
        fill: '#C62A1E',
        onFill: '#FFFFFF',
        text: '#911A11',
        tint: '#FDE4E1',
        gradientStart: '#AB2119',
        gradientEnd: '#7E1510',
        onGradient: '#FFFFFF',
      },
      Stale: {
        fill: '#66778A',
        onFill: '#FFFFFF',
        text: '#394B5D',
        tint: '#E0E9F0',
        gradientStart: '#47586A',
        gradientEnd: '#334150',
        onGradient: '#FFFFFF',
      },
    },
  },
};

/** Illustrations look the same in both themes. */
export const ARTWORK_COLORS = {
  dawnGradient: ['#0B1C3D', '#0B5C8E', '#3E97B8'],
  dawnWater: '#2A82A8',
  sun: '#FFD87A',
  figure: '#FFFFFF',
  nightGradient: ['#17356B', '#0B1A3A'],
  onNight: '#FFFFFF',
  moonLit: '#F5EFD8',
  moonShadow: '#33456E',
  moonMaria: '#0B1A3A',
} as const;

/** `color` is `#RRGGBB`, and `opacity` is from 0 to 1. */
export function withOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export function getTone(rating: Rating | null, isStale: boolean): Tone {
  return rating === null || isStale ? 'Stale' : rating;
}
