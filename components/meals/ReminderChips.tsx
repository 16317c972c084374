import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  USUAL_REMINDER_MINUTES,
  type ReminderRow,
} from '../../core/data/meals/mealForms';
import { readWholeNumber } from '../../core/data/units/amounts';
import LIMITS from '../../core/models/limits';
import { layout } from '../../styles/theme';
import Chip from '../Chip';

type Props = {
  side: ReminderRow['direction'];
  meal: string;
  /** The meal's reminders on both sides. */
  rows: ReminderRow[];
  onAdd: (row: ReminderRow) => void;
  onRemove: (index: number) => void;
};

/** The usual distances on one side of a meal, and a way to type any other. */
export default function ReminderChips({
  side,
  meal,
  rows,
  onAdd,
  onRemove,
}: Props): ReactNode {
  const { t } = useTranslation();
  const full =
    rows.filter(({ direction }) => direction === side).length >=
    LIMITS.remindersPerDirection;
  return (
    <View
      role="group"
      aria-label={t(`reminders.fields.${side}.group`, { meal })}
      style={layout.wrap}
    >
      {USUAL_REMINDER_MINUTES.map(minutes => {
        const index = rows.findIndex(
          row =>
            row.direction === side && readWholeNumber(row.minutes) === minutes,
        );
        const chosen = index >= 0;
        return (
          <Chip
            key={minutes}
            label={t('meals.duration.minutes', { minutes })}
            name={t(`reminders.fields.${side}.chip`, { minutes, meal })}
            chosen={chosen}
            disabled={full && !chosen}
            onPress={() =>
              chosen
                ? onRemove(index)
                : onAdd({ direction: side, minutes: String(minutes) })
            }
          />
        );
      })}
      <Chip
        label={t('reminders.fields.other')}
        name={t(`reminders.fields.${side}.other`, { meal })}
        disabled={full}
        onPress={() => onAdd({ direction: side, minutes: '', typed: true })}
      />
    </View>
  );
}
