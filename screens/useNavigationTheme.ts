import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import useTheme from '../styles/useTheme';

export default function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        ...DefaultTheme.colors,
        primary: colors.text.blue,
        background: colors.page,
        card: colors.card,
        text: colors.text.primary,
        border: colors.line,
      },
    }),
    [scheme, colors],
  );
}
