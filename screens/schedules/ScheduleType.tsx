import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Field from '../../components/forms/Field';
import Segments from '../../components/Segments';
import type { ScheduleForm } from '../../core/data/meals/mealForms';
import { scheduleSchema } from '../../core/models/meals';

type Props = { isNew: boolean };

export const PROMPT = 'firstMealReminder.enabled';

/** The type of the surrounding form's schedule. */
export default function ScheduleType({ isNew }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, formState, getFieldState, setValue } =
    useFormContext<ScheduleForm>();
  const { field: type } = useController({ control, name: 'type' });
  const changeType = (chosen: ScheduleForm['type']): void => {
    type.onChange(chosen);
    if (!isNew || getFieldState(PROMPT).isTouched) return;
    const opened = formState.defaultValues;
    // Nothing else would remind of a day that has not been started.
    if (chosen === 'hourly') setValue(PROMPT, true);
    else if (opened?.type === 'hourly') setValue(PROMPT, false);
    else setValue(PROMPT, Boolean(opened?.firstMealReminder?.enabled));
  };
  return (
    <Field
      label={t('meals.editor.type')}
      hint={t(`meals.types.${type.value}.hint`)}
    >
      <Segments
        name={t('meals.editor.type')}
        options={scheduleSchema.shape.type.options.map(value => ({
          value,
          label: t(`meals.types.${value}.label`),
        }))}
        value={type.value}
        onChange={changeType}
      />
    </Field>
  );
}
