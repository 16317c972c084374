import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import type { Scheme } from './colors';
import { THEMES, type Theme } from './theme';

export const SchemeContext = createContext<Scheme>('light');

export default function useTheme(): Theme {
  return THEMES[use(SchemeContext)];
}

/** A stylesheet that follows the theme, as a hook. It is made once for each. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (
    theme: Theme,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    const sheet =
      sheets[theme.scheme] ?? StyleSheet.create<Styles>(describe(theme));
    sheets[theme.scheme] = sheet;
    return sheet;
  };
}
