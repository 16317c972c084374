import { useState, type ReactNode } from 'react';
import { FormProvider, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useDiscardGuard } from '../../components/forms/discarding';
import useSavingForm from '../../components/forms/useSavingForm';
import MealFields from './MealFields';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import { showFailure } from '../../components/toast';
import {
  NEW_SCHEDULE,
  nextMealRow,
  scheduleFormOf,
  scheduleFormSchema,
} from '../../core/data/meals/mealForms';
import LIMITS from '../../core/models/limits';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { allowRemindersOnce } from '../../store/reminders/commands';
import { saveSchedule } from '../../store/meals/scheduleCommands';
import { selectEditableSchedule } from '../../store/meals/selectors';
import { selectIsPremium } from '../../store/account/selectors';
import type { ScreenProps } from '../routes';
import usePaywall from '../settings/usePaywall';
import ScheduleFields from './ScheduleFields';
import { changeElsewhereWords } from './scheduleWords';
import useDeleteSchedule from './useDeleteSchedule';

export default function ScheduleEditor({
  route,
}: ScreenProps<'ScheduleEditor'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openPaywall = usePaywall();
  const askAndDelete = useDeleteSchedule();
  const premium = useAppSelector(selectIsPremium);
  const standing = useAppSelector(state =>
    selectEditableSchedule(state, route.params?.id),
  );
  // What arrives by sync while the editor is open must not change the form under the person.
  const [opened] = useState(standing);
  const [overLimit, setOverLimit] = useState(false);
  const [finished, setFinished] = useState(false);

  const form = useSavingForm({
    schema: scheduleFormSchema,
    initial: opened
      ? scheduleFormOf(opened.schedule, opened.templates)
      : NEW_SCHEDULE,
    async save(draft): Promise<void> {
      const result = await dispatch(saveSchedule(draft, opened));
      setOverLimit(result === 'needsPremium');
      if (result === 'needsPremium') openPaywall(form.submit);
      else {
        setFinished(true);
        dispatch(allowRemindersOnce()).catch(showFailure);
      }
    },
  });
  const { control, formState, getValues } = form;
  useDiscardGuard(formState.isDirty, finished);
  const { fields, append, remove } = useFieldArray({ control, name: 'meals' });
  const [type, enabled] = useWatch({ control, name: ['type', 'enabled'] });
  const { errors } = formState;
  const fault =
    form.problem ??
    errors.meals?.root?.message ??
    errors.meals?.message ??
    (Object.keys(errors).length > 0
      ? t('meals.editor.checkFields')
      : undefined);

  return (
    <Page>
      <FormProvider {...form}>
        <ScheduleFields />
        {fields.map(({ id }, index) => (
          <MealFields
            key={id}
            index={index}
            hourly={type === 'hourly'}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        ))}
      </FormProvider>
      <Button
        kind="secondary"
        glyph="plus"
        label={t('meals.editor.addMeal')}
        disabled={fields.length >= LIMITS.mealsPerSchedule}
        onPress={() => append(nextMealRow(getValues('meals').at(-1)))}
      />
      {opened && !form.busy && !finished && (
        <Notice
          tone="warning"
          message={changeElsewhereWords(opened.schedule, standing?.schedule, t)}
        />
      )}
      <Notice tone="error" message={fault} />
      {overLimit && enabled && !premium && (
        <Notice
          tone="warning"
          message={t('meals.editor.overLimit', {
            most: LIMITS.freeEnabledSchedules,
          })}
        />
      )}
      <Button label={t('common.save')} busy={form.busy} onPress={form.submit} />
      {opened && (
        <Button
          kind="dangerLink"
          label={t('meals.editor.delete')}
          onPress={() => askAndDelete(opened.schedule).then(setFinished)}
        />
      )}
    </Page>
  );
}
