import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { layout, PAGE_WIDTH, space } from '../styles/theme';
import { themedStyles } from '../styles/useTheme';
import Tappable from './Tappable';
import type { Extras } from './toast';
import ThemedText from './ThemedText';

const ABOVE_TABS = 72;

const useStyles = themedStyles(({ colors, surfaces }) => ({
  toast: {
    ...surfaces.card,
    ...layout.row,
    width: '92%',
    maxWidth: PAGE_WIDTH - space.xxl,
    minHeight: 48,
    paddingVertical: space.xs,
    backgroundColor: colors.fill.black,
  },
  failed: { backgroundColor: colors.fill.red },
  message: { flex: 1, minWidth: 0, paddingVertical: space.s },
}));

function Message({
  text1,
  props: { undo, failed },
  isVisible,
  hide,
}: ToastConfigParams<Extras>): ReactNode {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <View style={[styles.toast, failed && styles.failed]}>
      <ThemedText
        role="alert"
        variant="label"
        tone="onColor"
        style={styles.message}
      >
        {text1}
      </ThemedText>
      {undo && (
        <Tappable
          onPress={() => {
            hide();
            return undo();
          }}
        >
          <ThemedText variant="strong" tone="paleBlue">
            Undo
          </ThemedText>
        </Tappable>
      )}
    </View>
  );
}

const CONFIG = {
  message: (toast: ToastConfigParams<Extras>) => <Message {...toast} />,
};

/** Mounted anew for each account, so that one person's message or Undo never reaches the next. */
export default function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      type="message"
      position="bottom"
      bottomOffset={bottom + ABOVE_TABS}
      config={CONFIG}
    />
  );
}
