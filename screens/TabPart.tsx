import { useIsFocused } from '@react-navigation/native';
import { use, useDeferredValue, type ReactNode } from 'react';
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

/**
 * A tab's header or screen. Both stay mounted while another tab shows, and then follow changes
 * late. A browser keeps them in the page, where the keyboard would reach them.
 */
export default function TabPart({ style, children }: ViewProps): ReactNode {
  const shown = useIsFocused();
  const scheme = use(SchemeContext);
  const lateScheme = useDeferredValue(scheme);
  return (
    <View
      style={[styles.part, style, !shown && styles.notLaidOut]}
      {...{ inert: !shown }}
    >
      <UnhurriedProvider inSight={shown}>
        <SchemeContext value={shown ? scheme : lateScheme}>
          {children}
        </SchemeContext>
      </UnhurriedProvider>
    </View>
  );
}
