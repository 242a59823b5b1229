export type ColorScheme = 'light' | 'dark';

/** The meaning of a status, which selects its colours. */
export type Tone = 'neutral' | 'success' | 'warning' | 'danger' | 'info';

/** The colours that text and icons may use. A `Tone` is one of them. */
export type TextColor = Tone | 'text' | 'secondary' | 'muted' | 'onPrimary';

export interface Colors extends Record<TextColor, string> {
  background: string;
  surface: string;
  surfaceElevated: string;
  border: string;
  /** Fill of round and pill buttons that stand on the background. */
  control: string;
  primary: string;
  secondaryButton: string;
  switchTrack: string;
  switchThumb: string;
  /** Top colour of the green gradient. */
  backdrop: string;
  scrim: string;
  /** Arcs, bars, dots and outlines. Too light for text in the light scheme. */
  graphic: Record<Tone, string>;
  /** Opaque fills of pills, banners and highlighted fields. */
  tint: Record<Tone, string>;
}

export const colorsByScheme: Record<ColorScheme, Colors> = {
  dark: {
    background: '#070709',
    surface: '#151517',
    surfaceElevated: '#28282A',
    border: '#2C2C2E',
    control: '#28282A',
    text: '#FFFFFF',
    secondary: '#C8C8D8',
    muted: '#9494A6',
    neutral: '#9494A6',
    success: '#22C55E',
    warning: '#FBBF24',
    danger: '#F87171',
    info: '#60A5FA',
    primary: '#22C55E',
    onPrimary: '#070709',
    secondaryButton: '#28282A',
    switchTrack: '#48484E',
    switchThumb: '#FFFFFF',
    backdrop: '#0C2D1A',
    scrim: '#000000A6',
    graphic: {
      neutral: '#9494A6',
      success: '#22C55E',
      warning: '#FBBF24',
      danger: '#F87171',
      info: '#60A5FA',
    },
    tint: {
      neutral: '#28282A',
      success: '#0A2214',
      warning: '#1D170B',
      danger: '#261416',
      info: '#111A27',
    },
  },
  light: {
    background: '#F2F2F7',
    surface: '#FDFDFE',
    surfaceElevated: '#EBEBF0',
    border: '#E0E0E5',
    control: '#FDFDFE',
    text: '#0A0A0F',
    secondary: '#3C3C4A',
    muted: '#666674',
    neutral: '#666674',
    success: '#137537',
    warning: '#92400E',
    danger: '#B91C1C',
    info: '#1D4ED8',
    primary: '#22C55E',
    onPrimary: '#070709',
    secondaryButton: '#E0E0E5',
    switchTrack: '#B8B8C2',
    switchThumb: '#FFFFFF',
    backdrop: '#D0EDDE',
    scrim: '#0A0A0F66',
    graphic: {
      neutral: '#666674',
      success: '#16A34A',
      warning: '#D97706',
      danger: '#DC2626',
      info: '#1D4ED8',
    },
    tint: {
      neutral: '#E8E8EE',
      success: '#DCEFE5',
      warning: '#F3EEE6',
      danger: '#F6E5E8',
      info: '#E2E9F8',
    },
  },
};

/** Adds an alpha channel to a `#RRGGBB` colour; `opacity` is between 0 and 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
