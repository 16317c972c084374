import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Chip from '../../components/Chip';
import Field from '../../components/forms/Field';
import useFormats from '../../context/useFormats';
import { weekFrom } from '../../core/data/meals/schedules';
import { WEEKDAY_SETS } from '../../core/data/meals/week';
import { layout, radius } from '../../styles/theme';
import { themedStyles } from '../../styles/useTheme';
import Tappable from '../../components/Tappable';
import ThemedText from '../../components/ThemedText';

type Props = { name?: string };

/** The narrowest screen on which seven thumb-sized days fit in a row. */
const ONE_ROW_WIDTH = 390;

const SETS = Object.keys(WEEKDAY_SETS) as (keyof typeof WEEKDAY_SETS)[];

const useStyles = themedStyles(({ colors }) => ({
  days: { ...layout.wrap, gap: 3 },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  fourToARow: { flexGrow: 0, minWidth: '24%' },
  chosen: { backgroundColor: colors.fill.blue, borderColor: colors.fill.blue },
  chosenLabel: { color: colors.text.onColor, fontWeight: '700' },
}));

export default function WeekdayPicker({ name = 'weekdays' }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ name });
  const days: number[] = field.value;
  const formats = useFormats();
  const narrow = useWindowDimensions().width < ONE_ROW_WIDTH;
  const toggle = (day: number): void =>
    field.onChange(
      days.includes(day) ? days.filter(other => other !== day) : [...days, day],
    );
  return (
    <Field label={t('meals.editor.days')} error={fieldState.error?.message}>
      <View
        role="radiogroup"
        aria-label={t('meals.editor.usualDays')}
        style={layout.wrap}
      >
        {SETS.map(set => (
          <Chip
            key={set}
            exclusive
            label={t(`meals.daySets.${set}`)}
            chosen={[...days].sort().join() === WEEKDAY_SETS[set].join()}
            onPress={() => field.onChange([...WEEKDAY_SETS[set]])}
          />
        ))}
      </View>
      <View
        role="group"
        aria-label={t('meals.editor.days')}
        style={styles.days}
      >
        {weekFrom(formats.locale.firstWeekday).map(day => {
          const chosen = days.includes(day);
          return (
            <Tappable
              key={day}
              role="checkbox"
              aria-label={formats.weekday(day)}
              aria-checked={chosen}
              onPress={() => toggle(day)}
              style={[
                styles.day,
                narrow && styles.fourToARow,
                chosen && styles.chosen,
              ]}
            >
              <ThemedText variant="label" style={chosen && styles.chosenLabel}>
                {formats.shortWeekday(day)}
              </ThemedText>
            </Tappable>
          );
        })}
      </View>
    </Field>
  );
}
