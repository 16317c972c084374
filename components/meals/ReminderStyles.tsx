import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  REMINDER_STYLES,
  remindingIn,
  styleOf,
  type Reminding,
} from '../../core/data/meals/reminderStyles';
import { layout } from '../../styles/theme';
import Chip from '../Chip';
import Field from '../forms/Field';

type Props = {
  label: string;
  /** Names the meal or meals for a screen reader. */
  meal: string;
  meals: Reminding[];
  onChoose: (reminding: Reminding) => void;
};

/** Ready-made sets of reminders. None is chosen while the meals have others. */
export default function ReminderStyles({
  label,
  meal,
  meals,
  onChoose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const chosen = styleOf(meals);
  return (
    <Field label={label}>
      <View
        role="radiogroup"
        aria-label={t('reminding.styleGroup', { meal })}
        style={layout.wrap}
      >
        {REMINDER_STYLES.map(style => (
          <Chip
            key={style}
            exclusive
            label={t(`reminding.styles.${style}.label`)}
            name={t(`reminding.styles.${style}.name`, { meal })}
            chosen={style === chosen}
            onPress={() => onChoose(remindingIn(style))}
          />
        ))}
      </View>
    </Field>
  );
}
