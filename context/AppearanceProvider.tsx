import { StatusBar } from 'expo-status-bar';
import i18next from 'i18next';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useAppSelector } from '../store/hooks';
import { SchemeContext } from '../styles/useTheme';
import applyAppearance from './deviceAppearance';

type Props = { children: ReactNode };

/** Gives the screens this device's theme and language. The splash stays until the words are in. */
export default function AppearanceProvider({ children }: Props): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const chosen = useAppSelector(({ device }) => device.choices.theme);
  const language = useAppSelector(({ device }) => device.language);
  const scheme = chosen === 'system' ? system : chosen;
  useLayoutEffect(() => {
    // Until there is a language, the stored theme may not have been read.
    if (language) applyAppearance({ chosen, scheme, language });
  }, [chosen, scheme, language]);
  // A copy that keeps to one language, so that a part of the app can be given the next one later.
  const words = useMemo(
    () => language && i18next.cloneInstance({ lng: language }),
    [language],
  );
  if (!words) return null;
  return (
    <SchemeContext value={scheme}>
      <I18nextProvider i18n={words}>{children}</I18nextProvider>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
    </SchemeContext>
  );
}
