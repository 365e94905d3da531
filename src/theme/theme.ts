import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { FILL_PALETTES, PALETTES, type Palette, type ThemeName } from './palettes';

export const ThemeContext = createContext<ThemeName>('dark');

function useThemeName(): ThemeName {
  return useContext(ThemeContext);
}

/** The appearance that native views need to match the current theme. */
export function useColorSchemeName(): 'dark' | 'light' {
  return useThemeName() === 'light' ? 'light' : 'dark';
}

export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}

export function useFillPalette(): Palette {
  return FILL_PALETTES[useThemeName()];
}

/** Returns a hook that provides the style sheet for the current theme, created once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (palette: Palette) => Styles,
): () => Styles {
  const styleSheets: Partial<Record<ThemeName, Styles>> = {};

  function getStyleSheet(themeName: ThemeName): Styles {
    return (styleSheets[themeName] ??= StyleSheet.create(createStyles(PALETTES[themeName])));
  }

  return function useStyles() {
    return getStyleSheet(useThemeName());
  };
}
