import { useState, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, space, TOAST_ROOM } from '../styles/theme';
import useTheme from '../styles/useTheme';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';

type Props = {
  children: ReactNode;
  refresh?: { refreshing: boolean; onRefresh: () => void };
  /** For a screen with no header: it scrolls below the status bar, and is centred. */
  bare?: boolean;
  /** Stays in reach at the screen's foot, and above the keyboard. */
  footer?: ReactNode;
};

const styles = StyleSheet.create({
  centred: { flexGrow: 1, justifyContent: 'center', paddingTop: space.l },
  content: {
    ...layout.page,
    ...layout.stack,
    paddingTop: space.s,
    paddingBottom: TOAST_ROOM,
  },
  footer: { ...layout.page, gap: space.s, paddingVertical: space.s },
});

/** A scrolling screen that keeps the focused field above the keyboard. */
export default function Page({
  children,
  refresh,
  bare,
  footer,
}: Props): ReactNode {
  const { colors, surfaces } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[surfaces.screen, bare && { paddingTop: top }]}>
      <KeyboardAwareScrollView
        style={surfaces.screen}
        contentContainerStyle={[
          { paddingBottom: bottom },
          bare && styles.centred,
        ]}
        bottomOffset={space.xxl * 2 + footerHeight}
        keyboardShouldPersistTaps="handled"
        refreshControl={refresh && <RefreshControl {...refresh} />}
      >
        <View style={styles.content}>{children}</View>
      </KeyboardAwareScrollView>
      {Boolean(footer) && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          style={[
            surfaces.hairline,
            { backgroundColor: colors.page, paddingBottom: bottom },
          ]}
        >
          <View
            style={styles.footer}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
