import {createContext, useContext} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {createTheme, type Theme} from './theme';
import {getMaxSystemFontScale} from './typography';

/** Below this window width, in dp at a font scale of 1, two columns of text no longer fit. */
const MIN_TWO_COLUMN_WIDTH = 300;

export const ThemeContext = createContext(createTheme('jade', false, 1));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns the scale of rendered text: the app's setting times the limited system text size. */
export function useTextScale(): number {
  const {fontScale} = useTheme();
  const systemScale = useWindowDimensions().fontScale;
  return fontScale * Math.min(systemScale, getMaxSystemFontScale(fontScale));
}

/** True when a small screen or large text requires grids and button rows to use one column. */
export function useIsSingleColumn(): boolean {
  return useWindowDimensions().width / useTextScale() < MIN_TWO_COLUMN_WIDTH;
}

/** Returns a hook for a style sheet that is built once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles =
      stylesByTheme.get(theme) ?? StyleSheet.create(createStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
