import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, PAGE_WIDTH, radius, space } from '../styles/theme';
import useTheme, { themedStyles } from '../styles/useTheme';
import { SheetShown } from './forms/useAutoFocus';
import GlyphButton from './GlyphButton';
import Heading from './Heading';
import { KeyboardAvoidingView } from './keyboard';
import { TapCover } from './TapGuard';

type Props = {
  title: string;
  /** Stands before the title. */
  icon?: ReactNode;
  /** Stands beside the close button. */
  action?: ReactNode;
  onClose: () => void;
  children: ReactNode;
};

const useStyles = themedStyles(({ colors }) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    width: '100%',
    maxWidth: PAGE_WIDTH,
    flexShrink: 1,
    zIndex: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  head: {
    ...layout.row,
    gap: space.s,
    padding: space.s,
    paddingLeft: space.l,
    paddingTop: space.m,
  },
  title: { flex: 1, minWidth: 0 },
  body: { ...layout.stack, padding: space.l, paddingTop: space.s },
}));

/** A panel over the screen's foot, open while it is mounted. Toasts show only after it closes. */
export default function Sheet({
  title,
  icon,
  action,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const [shown, setShown] = useState(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onShow={() => setShown(true)}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <View
          style={[
            styles.sheet,
            { marginTop: top + space.xl, paddingBottom: bottom },
          ]}
        >
          <View style={styles.head}>
            {icon}
            <Heading variant="heading" style={styles.title}>
              {title}
            </Heading>
            {action}
            <GlyphButton
              name={t('common.close')}
              glyph="close"
              color={colors.text.secondary}
              onPress={onClose}
            />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            <SheetShown value={shown}>{children}</SheetShown>
          </ScrollView>
        </View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={styles.scrim}
          onPress={onClose}
        />
      </KeyboardAvoidingView>
      <TapCover />
    </Modal>
  );
}
