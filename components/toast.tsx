import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { messageOf } from '../core/models/errors';
import { colors, layout, PAGE_WIDTH, space, text } from '../styles/theme';
import Tappable from './Tappable';

type Extras = { undo?: () => Promise<unknown>; failed?: boolean };

const SHOWN_MS = { plain: 3500, withChoice: 7000 };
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

function show(message: string, extras: Extras): void {
  const long = extras.undo ?? extras.failed;
  Toast.show({
    type: 'message',
    text1: message,
    props: extras,
    visibilityTime: long ? SHOWN_MS.withChoice : SHOWN_MS.plain,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string, undo?: Extras['undo']): void {
  show(message, { undo });
}

/** The `catch` of any command that has no form to show its failure in. */
export function showFailure(error: unknown): void {
  show(messageOf(error), { failed: true });
}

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
            undo().catch(showFailure);
          }}
        >
          <Text style={styles.undo}>Undo</Text>
        </Tappable>
      )}
    </View>
  );
}

/** Mounted anew for each account, so that one person's message or Undo never reaches the next. */
export function ToastHost(): ReactNode {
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
