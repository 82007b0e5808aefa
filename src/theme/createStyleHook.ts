import {StyleSheet} from 'react-native';

import {useTheme} from '../context/ThemeContext';
import type {Theme} from './theme';

/** Returns a hook that provides the styles of the current theme. `createStyles` runs once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (
    theme: Theme,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    let styles = stylesByTheme.get(theme);
    if (!styles) {
      styles = StyleSheet.create<Styles>(createStyles(theme));
      stylesByTheme.set(theme, styles);
    }
    return styles;
  };
}
