import type { Rarity } from '@carspotting/domain/rarityTiers';
import { StyleSheet, useColorScheme } from 'react-native';

/** Colours that are the same in both themes: fills, and whatever is drawn on a photo. */
export const fixedColors = {
  accent: '#FFC61A',
  onAccent: '#121212',
  dangerFill: '#C62839',
  like: '#FF4D5E',
  onPhoto: '#FFFFFF',
  photoScrim: 'rgba(12, 13, 16, 0.72)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  black: '#000000',
  plateBand: '#17409E',
  plateBorder: '#C99A00',
  platePlaceholder: '#6B520A',
  /** The grey that the API paints over a plate. */
  plateMask: '#202020',
};

const darkColors = {
  ...fixedColors,
  background: '#0C0D10',
  surface: '#16181D',
  surfaceRaised: '#22252C',
  border: '#2C3038',
  text: '#F5F6F8',
  textSecondary: '#A3A8B3',
  accentText: '#FFC61A',
  /** The accent on a fill of `text`, such as a toast. */
  inverseAccentText: '#7A5A00',
  accentSurface: '#332B12',
  successText: '#3DDC97',
  dangerText: '#FF7A87',
};

export type ColorName = keyof typeof darkColors;

export interface Theme {
  colorScheme: 'dark' | 'light';
  colors: Record<ColorName, string>;
  rarityColors: Record<Rarity, string>;
}

export const darkTheme: Theme = {
  colorScheme: 'dark',
  colors: darkColors,
  rarityColors: { common: '#A3A8B3', uncommon: '#4FD69C', rare: '#4DA8FF', epic: '#B98CFF', legendary: '#FFC61A' },
};

export const lightTheme: Theme = {
  colorScheme: 'light',
  colors: {
    ...fixedColors,
    background: '#F5F5F2',
    surface: '#FFFFFF',
    surfaceRaised: '#E9E9E4',
    border: '#DCDCD6',
    text: '#111317',
    textSecondary: '#5B616E',
    accentText: '#7A5A00',
    inverseAccentText: '#FFC61A',
    accentSurface: '#FFF1C2',
    successText: '#0B7548',
    dangerText: '#B81F30',
  },
  rarityColors: { common: '#5B616E', uncommon: '#0B7548', rare: '#0B5FB8', epic: '#6D35C9', legendary: '#7A5A00' },
};

export const spacing = { screenMargin: 16, gridGap: 10 } as const;
export const radii = { tile: 14, panel: 18, sheet: 24, pill: 999 } as const;
export const sizes = { touchTarget: 44, button: 52 } as const;

export function useTheme(): Theme {
  return useColorScheme() === 'light' ? lightTheme : darkTheme;
}

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(darkTheme)),
    light: StyleSheet.create(buildStyles(lightTheme)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
