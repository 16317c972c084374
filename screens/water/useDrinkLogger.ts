import { useTranslation } from 'react-i18next';
import { dayWords } from '../../components/water/waterWords';
import servingWords from '../../store/water/servingWords';
import useFormats from '../../context/useFormats';
import useUndoToast from '../../context/useUndoToast';
import type { Serving } from '../../core/data/water/drinkLog';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/device/selectors';
import { logDrink } from '../../store/water/commands';
import { hapticSaved } from '../../utils/haptics';

type Logger = (serving: Serving, earlierDay?: string) => Promise<void>;

/** Logs a drink and, once it is saved, confirms with a haptic and an Undo. It rejects if it was not. */
export default function useDrinkLogger(): Logger {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const offerUndo = useUndoToast();
  const formats = useFormats();
  const today = useAppSelector(selectToday);
  return async (serving, earlierDay) => {
    const logged = await dispatch(logDrink(serving, earlierDay));
    const words = servingWords(serving, formats, t);
    const message = earlierDay
      ? t('water.add.loggedOn', {
          serving: words,
          day: dayWords(earlierDay, today, formats, t),
        })
      : t('water.add.logged', { serving: words });
    hapticSaved();
    offerUndo(message, logged);
  };
}
