import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import useUndoToast from '../../context/useUndoToast';
import { restOf, shiftOffer } from '../../core/data/meals/outcomes';
import { selectNow } from '../../store/device/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { shiftRestOfDay, skipRestOfDay } from '../../store/meals/commands';
import durationWords from '../../store/meals/durationWords';
import { selectDay } from '../../store/meals/selectors';
import { layout, space } from '../../styles/theme';
import { themedStyles } from '../../styles/useTheme';

type Props = { date: string };

const useStyles = themedStyles(({ surfaces }) => ({
  actions: {
    ...surfaces.hairline,
    ...layout.wrap,
    gap: 0,
    justifyContent: 'space-evenly',
    paddingHorizontal: space.xs,
  },
}));

/** What can be done to all of a day's coming meals at once. */
export default function RestOfDay({ date }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const offerUndo = useUndoToast();
  const now = useAppSelector(selectNow);
  // The whole day: last night's card may no longer list the meal that was late.
  const day = useAppSelector(state => selectDay(state, date));
  const offer = shiftOffer(day, now);
  // A single meal has its own Skip.
  const maySkip = restOf(day, now).length > 1;
  if (!offer && !maySkip) return null;

  const duration = durationWords(offer?.minutes ?? 0, t);
  const move = async (): Promise<void> =>
    offerUndo(
      t('meals.rest.moved', { duration }),
      await dispatch(shiftRestOfDay(date)),
    );
  const skip = async (): Promise<void> =>
    offerUndo(t('meals.rest.skipped'), await dispatch(skipRestOfDay(date)));
  return (
    <View style={styles.actions}>
      {offer && (
        <Button
          kind="link"
          label={t('meals.rest.move', { duration })}
          onPress={move}
        />
      )}
      {maySkip && (
        <Button kind="link" label={t('meals.rest.skip')} onPress={skip} />
      )}
    </View>
  );
}
