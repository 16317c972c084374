import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { USUAL_REMINDER_MINUTES } from '../../core/data/meals/mealForms';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import durationWords from '../../store/meals/durationWords';
import { editSettings } from '../../store/settings/commands';
import { selectSettings } from '../../store/settings/selectors';
import useTheme from '../../styles/useTheme';
import ChoiceRow from './ChoiceRow';

export default function SnoozeRow(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { snoozeMinutes } = useAppSelector(selectSettings);
  // An import or another client may have set a length that is not on offer.
  const lengths = [...new Set([...USUAL_REMINDER_MINUTES, snoozeMinutes])];
  return (
    <ChoiceRow
      glyph="alarm-snooze"
      color={colors.fill.grey}
      title={t('reminding.snooze')}
      options={lengths
        .sort((a, b) => a - b)
        .map(minutes => ({
          value: String(minutes),
          label: durationWords(minutes, t),
        }))}
      value={String(snoozeMinutes)}
      onChange={chosen =>
        dispatch(editSettings(() => ({ snoozeMinutes: Number(chosen) })))
      }
    />
  );
}
