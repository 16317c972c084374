import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, PAGE_WIDTH, radius, space } from '../styles/theme';
import { themedStyles } from '../styles/useTheme';
import Tappable from './Tappable';
import ThemedText from './ThemedText';
import type { Toast } from './toast';
import useToasts from './useToasts';

type RowProps = { toast: Toast; onUndone: () => void; children?: ReactNode };

const ABOVE_TABS = 64;

const useStyles = themedStyles(({ colors }) => ({
  pile: {
    position: 'absolute',
    alignSelf: 'center',
    width: '92%',
    maxWidth: PAGE_WIDTH - space.xxl,
    maxHeight: '60%',
    borderRadius: radius.m,
    overflow: 'hidden',
    backgroundColor: colors.fill.black,
  },
  row: {
    ...layout.row,
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    rowGap: 0,
    minHeight: 48,
    paddingHorizontal: space.l,
  },
  failed: { backgroundColor: colors.fill.red },
  message: { flex: 1, minWidth: '45%', paddingVertical: space.s },
}));

function Row({ toast, onUndone, children }: RowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { message, undo, failed } = toast;
  return (
    <View style={[styles.row, failed && styles.failed]}>
      <ThemedText
        role="alert"
        variant="label"
        tone="onColor"
        style={styles.message}
      >
        {message}
      </ThemedText>
      {children}
      {undo && (
        <Tappable
          onPress={() => {
            onUndone();
            return undo.run();
          }}
        >
          <ThemedText variant="strong" tone="paleBlue">
            {t('common.undo')}
          </ThemedText>
        </Tappable>
      )}
    </View>
  );
}

/** Mounted anew for each account, so that one person's message or Undo never reaches the next. */
export default function ToastHost(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { toasts, unfolded, remove, toggle } = useToasts();
  const newest = toasts.at(-1);
  if (!newest) return null;

  const earlier = toasts.slice(0, -1);
  return (
    <View style={[styles.pile, { bottom: bottom + ABOVE_TABS }]}>
      {unfolded && (
        <ScrollView>
          {earlier.map(toast => (
            <Row key={toast.id} toast={toast} onUndone={() => remove(toast)} />
          ))}
        </ScrollView>
      )}
      <Row key={newest.id} toast={newest} onUndone={() => remove(newest)}>
        {earlier.length > 0 && (
          <Tappable aria-expanded={unfolded} onPress={toggle}>
            <ThemedText variant="label" tone="onColor">
              {t('common.earlierToasts', { count: earlier.length })}
            </ThemedText>
          </Tappable>
        )}
      </Row>
    </View>
  );
}
