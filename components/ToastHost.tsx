import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { colors, layout, PAGE_WIDTH, space, text } from '../styles/theme';
import Tappable from './Tappable';
import type { Extras } from './toast';

const ABOVE_TABS = 72;

const styles = StyleSheet.create({
  toast: {
    ...layout.card,
    ...layout.row,
    width: '92%',
    maxWidth: PAGE_WIDTH - space.xxl,
    minHeight: 48,
    paddingVertical: space.xs,
    backgroundColor: colors.fill.black,
  },
  failed: { backgroundColor: colors.fill.red },
  message: {
    ...text.label,
    flex: 1,
    minWidth: 0,
    color: colors.onColor,
    paddingVertical: space.s,
  },
  undo: { ...text.strong, color: colors.text.paleBlue },
});

function renderMessage({
  text1,
  props: { undo, failed },
  isVisible,
  hide,
}: ToastConfigParams<Extras>): ReactNode {
  if (!isVisible) return null;
  return (
    <View style={[styles.toast, failed && styles.failed]}>
      <Text role="alert" style={styles.message}>
        {text1}
      </Text>
      {undo && (
        <Tappable
          onPress={() => {
            hide();
            return undo();
          }}
        >
          <Text style={styles.undo}>Undo</Text>
        </Tappable>
      )}
    </View>
  );
}

/** Mounted anew for each account, so that one person's message or Undo never reaches the next. */
export default function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      type="message"
      position="bottom"
      bottomOffset={bottom + ABOVE_TABS}
      config={{ message: renderMessage }}
    />
  );
}
