import palettes from './palettes.json';

export const THEME_NAMES = ['jade', 'sun', 'ink'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export const FONT_SCALES = [0.85, 1, 1.15, 1.3, 1.5] as const;
export type FontScale = (typeof FONT_SCALES)[number];

type Palette = typeof palettes.jade.day;

interface Colors extends Palette {
  /** The one primary-coloured card of a screen. Its chips and buttons use `heroOverlay`. */
  hero: string;
  heroShadow: string;
  onHero: string;
  scrim: string;
}

export type ColorName = keyof Colors;

export interface Theme {
  colors: Colors;
  isNight: boolean;
  fontScale: FontScale;
}

export function createTheme(
  name: ThemeName,
  isNight: boolean,
  fontScale: FontScale,
): Theme {
  const palette = palettes[name][isNight ? 'night' : 'day'];
  return {
    colors: {
      ...palette,
      hero: isNight ? palette.primarySoft : palette.primary,
      heroShadow: isNight ? palette.border : palette.primaryShadow,
      onHero: isNight ? palette.text : palette.onPrimary,
      scrim: '#0000008C',
    },
    isNight,
    fontScale,
  };
}
