import { memo, Fragment, type ReactNode } from 'react';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ReminderRow } from '../../core/data/meals/mealForms';
import { reminderSchema } from '../../core/models/meals';
import useTheme from '../../styles/useTheme';
import Field from '../forms/Field';
import TextField from '../forms/TextField';
import ToggleLine from '../forms/ToggleLine';
import GlyphButton from '../GlyphButton';
import ReminderChips from './ReminderChips';
import ReminderStyles from './ReminderStyles';

type Props = {
  /** Where the meal is in the surrounding form, unless it is the whole form. */
  path?: string;
  /** Names the meal for a screen reader. */
  meal: string;
};

function ReminderFields({ path, meal }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const prefix = path ? `${path}.` : '';
  const name = `${prefix}reminders`;
  const { field: atTime } = useController({ name: `${prefix}atTime` });
  const { fields, append, remove, replace } = useFieldArray({ name });
  const rows: ReminderRow[] = useWatch({ name });

  const renderTyped = (
    { id, direction }: ReminderRow & { id: string },
    index: number,
  ): ReactNode => (
    <TextField
      key={id}
      name={`${name}.${index}.minutes`}
      label={t(`reminders.fields.${direction}.minutes`)}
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
  );
  const sides = reminderSchema.shape.direction.options.map(side => (
    <Fragment key={side}>
      <Field label={t(`reminders.fields.${side}.label`)}>
        <ReminderChips
          side={side}
          meal={meal}
          rows={rows}
          onAdd={row =>
            append(row, {
              shouldFocus: Boolean(row.typed),
              focusName: `${name}.${rows.length}.minutes`,
            })
          }
          onRemove={remove}
        />
      </Field>
      {(fields as (ReminderRow & { id: string })[]).map(
        (row, index) =>
          row.typed && row.direction === side && renderTyped(row, index),
      )}
    </Fragment>
  ));
  return (
    <>
      <ReminderStyles
        label={t('reminding.style')}
        meal={meal}
        meals={[{ atTime: atTime.value, reminders: rows }]}
        onChoose={chosen => {
          atTime.onChange(chosen.atTime);
          replace(chosen.reminders);
        }}
      />
      <ToggleLine
        label={t('reminding.atTime.label')}
        name={t('reminding.atTime.name', { meal })}
        value={Boolean(atTime.value)}
        onChange={atTime.onChange}
      />
      {sides}
    </>
  );
}

export default memo(ReminderFields);
