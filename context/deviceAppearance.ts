import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { DeviceChoices } from '../core/models/deviceChoices';
import type { Language } from '../core/models/locale';
import type { Scheme } from '../styles/colors';
// eslint-disable-next-line no-restricted-imports -- the root view lies outside React
import { THEMES } from '../styles/theme';

export type DeviceAppearance = {
  chosen: DeviceChoices['theme'];
  scheme: Scheme;
  language: Language;
};

/** Makes what the system draws follow the app: dialogs, pickers, keyboards and the root view. */
export default function applyAppearance({
  chosen,
  scheme,
}: DeviceAppearance): void {
  Appearance.setColorScheme(chosen === 'system' ? 'unspecified' : chosen);
  setBackgroundColorAsync(THEMES[scheme].colors.page).catch(() => undefined);
  hide();
}
