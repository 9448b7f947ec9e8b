import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferences } from '../preferences';
import { FONTS, LARGER_TEXT_SCALE, PALETTES, TYPE_SCALE, type Palette, type TypeSize } from './tokens';

export interface Theme {
  colors: Palette;
  dark: boolean;
  /** 1, or more with larger text. */
  scale: number;
  /** For text that the kit's `Text` cannot draw: inputs, SVG, the navigator. */
  font: (size: TypeSize, bold?: boolean) => { fontFamily: string; fontSize: number; lineHeight: number };
}

function themeFor(dark: boolean, largerText: boolean): Theme {
  const scheme = dark ? 'dark' : 'light';
  const scale = largerText ? LARGER_TEXT_SCALE : 1;
  return {
    colors: PALETTES[largerText ? (`${scheme}Strong` as const) : scheme],
    dark,
    scale,
    font: (size, bold) => ({
      fontFamily: bold ? FONTS.bold : FONTS.regular,
      fontSize: Math.round(TYPE_SCALE[size].fontSize * scale),
      lineHeight: Math.round(TYPE_SCALE[size].lineHeight * scale),
    }),
  };
}

export const ThemeContext = createContext(themeFor(false, false));

export const useTheme = (): Theme => useContext(ThemeContext);

/** Follows the system and the larger-text switch. Read once at the root, so that a row of a list subscribes to nothing. */
export function useChosenTheme(): Theme {
  const dark = useColorScheme() === 'dark';
  const largerText = usePreferences((preferences) => preferences.largerText);
  return useMemo(() => themeFor(dark, largerText), [dark, largerText]);
}
