import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/Button';
import GlyphButton from '../../components/GlyphButton';
import GlyphCircle from '../../components/icons/GlyphCircle';
import { showFailure, showToast } from '../../components/toast';
import Tappable from '../../components/Tappable';
import ThemedText from '../../components/ThemedText';
import { FaultError } from '../../core/models/faults';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { answerNotification } from '../../store/reminders/commands';
import {
  notificationDismissed,
  outcomeChanged,
} from '../../store/reminders/slice';
import { selectDueNotification } from '../../store/reminders/selectors';
import { layout, space } from '../../styles/theme';
import useTheme, { themedStyles } from '../../styles/useTheme';

const useStyles = themedStyles(({ colors, surfaces }) => ({
  margin: { ...layout.page, paddingBottom: 0, zIndex: 1 },
  card: {
    ...surfaces.card,
    padding: space.m,
    paddingBottom: 0,
    borderWidth: 2,
    borderColor: colors.fill.blue,
  },
  actions: {
    ...layout.wrap,
    minHeight: space.m,
    gap: 0,
    justifyContent: 'space-evenly',
  },
}));

/** Above every screen: the reminder that a browser has to show itself, and what came of an action. */
export default function ReminderHost(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();
  const notification = useAppSelector(selectDueNotification);
  const outcome = useAppSelector(({ reminders }) => reminders.outcome);

  useEffect(() => {
    if (!outcome) return;
    if ('fault' in outcome) showFailure(new FaultError(outcome.fault));
    else showToast(outcome.message);
    dispatch(outcomeChanged(undefined));
  }, [dispatch, outcome]);

  if (!notification) return null;
  // The header below leaves room for the status bar too, so that room goes behind the card.
  const belowStatusBar = { marginTop: top, marginBottom: -top };
  return (
    <View style={[styles.margin, belowStatusBar]}>
      <View role="alert" aria-label={t('reminders.name')} style={styles.card}>
        <View style={layout.row}>
          <GlyphCircle name="bell-ring-outline" />
          <Tappable
            style={layout.fill}
            onPress={() => dispatch(answerNotification({ notification }))}
          >
            <ThemedText variant="strong">{notification.title}</ThemedText>
            <ThemedText variant="muted">{notification.body}</ThemedText>
          </Tappable>
          <GlyphButton
            name={t('reminders.dismiss')}
            glyph="close"
            color={colors.text.secondary}
            onPress={() => dispatch(notificationDismissed(notification.id))}
          />
        </View>
        <View style={styles.actions}>
          {notification.actions.map(action => (
            <Button
              key={action}
              kind="link"
              label={t(`reminders.actions.${action}`)}
              onPress={() =>
                dispatch(answerNotification({ notification, action }))
              }
            />
          ))}
        </View>
      </View>
    </View>
  );
}
