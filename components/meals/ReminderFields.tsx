import type { ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  nextReminderRow,
  type ReminderRow,
} from '../../core/data/meals/mealForms';
import LIMITS from '../../core/models/limits';
import { layout, space } from '../../styles/theme';
import useTheme from '../../styles/useTheme';
import Button from '../Button';
import TextField from '../forms/TextField';
import GlyphButton from '../GlyphButton';

type Props = {
  /** Where the list is in the surrounding form. */
  name: string;
  /** Names the meal for a screen reader. */
  meal: string;
};

const styles = StyleSheet.create({
  list: { gap: space.s },
  adders: { ...layout.wrap, rowGap: 0, marginLeft: -space.s },
});

export default function ReminderFields({ name, meal }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getValues } = useFormContext();
  const { fields, append, remove } = useFieldArray({ name });
  const rows = fields as (ReminderRow & { id: string })[];
  return (
    <View style={styles.list}>
      {rows.map(({ id, direction }, index) => (
        <TextField
          key={id}
          name={`${name}.${index}.minutes`}
          label={t(`reminders.fields.${direction}.label`)}
          aria-label={t(`reminders.fields.${direction}.name`, {
            meal,
            place: index + 1,
          })}
          unit={t('meals.minuteUnit')}
          inputMode="numeric"
          selectTextOnFocus
          after={
            <GlyphButton
              name={t('reminders.fields.remove', { meal, place: index + 1 })}
              glyph="close"
              color={colors.text.muted}
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      <View style={styles.adders}>
        {(['before', 'after'] as const).map(side => (
          <Button
            key={side}
            kind="link"
            glyph="bell-plus-outline"
            label={t(`reminders.fields.${side}.add`)}
            name={t(`reminders.fields.${side}.addName`, { meal })}
            disabled={
              rows.filter(({ direction }) => direction === side).length >=
              LIMITS.remindersPerDirection
            }
            onPress={() =>
              append(nextReminderRow(side, getValues(name)), {
                shouldFocus: false,
              })
            }
          />
        ))}
      </View>
    </View>
  );
}
