import { useIsFocused } from '@react-navigation/native';
import { use, useDeferredValue, type Context, type ReactNode } from 'react';
import { I18nContext } from 'react-i18next';
import {
  Platform,
  StyleSheet,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import UnhurriedProvider from '../store/UnhurriedProvider';
import { SchemeContext } from '../styles/useTheme';

const inBrowser = (style: object): ViewStyle =>
  Platform.OS === 'web' ? style : {};

const styles = StyleSheet.create({
  // It keeps its height while it is not laid out.
  part: inBrowser({ containIntrinsicHeight: 'auto 0px' }),
  notLaidOut: inBrowser({ contentVisibility: 'hidden' }),
});

function useLateUnless<Value>(shown: boolean, context: Context<Value>): Value {
  const value = use(context);
  const late = useDeferredValue(value);
  return shown ? value : late;
}

/**
 * A tab's header or screen. Both stay mounted while another tab shows, and then follow changes
 * late. A browser keeps them in the page, where the keyboard would reach them.
 */
export default function TabPart({ style, children }: ViewProps): ReactNode {
  const shown = useIsFocused();
  const scheme = useLateUnless(shown, SchemeContext);
  const words = useLateUnless(shown, I18nContext);
  return (
    <View
      style={[styles.part, style, !shown && styles.notLaidOut]}
      {...{ inert: !shown }}
    >
      <UnhurriedProvider inSight={shown}>
        <SchemeContext value={scheme}>
          <I18nContext value={words}>{children}</I18nContext>
        </SchemeContext>
      </UnhurriedProvider>
    </View>
  );
}
