import { useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useDiscardGuard } from '../../components/forms/discarding';
import useSavingForm from '../../components/forms/useSavingForm';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import { showFailure } from '../../components/toast';
import useBelowFold from '../../components/useBelowFold';
import {
  NEW_SCHEDULE,
  scheduleFormOf,
  scheduleFormSchema,
} from '../../core/data/meals/mealForms';
import { copyForm, fittedBeside } from '../../core/data/meals/starters';
import LIMITS from '../../core/models/limits';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { allowRemindersOnce } from '../../store/reminders/commands';
import { saveSchedule } from '../../store/meals/scheduleCommands';
import {
  selectEditableSchedule,
  selectRoutine,
} from '../../store/meals/selectors';
import { selectIsPremium } from '../../store/account/selectors';
import type { ScreenProps } from '../routes';
import usePaywall from '../settings/usePaywall';
import MealList from './MealList';
import ScheduleFields from './ScheduleFields';
import ScheduleSwitches from './ScheduleSwitches';
import { changeElsewhereWords } from './scheduleWords';
import useDeleteSchedule from './useDeleteSchedule';

export default function ScheduleEditor({
  route,
  navigation,
}: ScreenProps<'ScheduleEditor'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openPaywall = usePaywall();
  const askAndDelete = useDeleteSchedule();
  const premium = useAppSelector(selectIsPremium);
  const { schedules } = useAppSelector(selectRoutine);
  const prefilled = route.params?.prefilled;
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
      : (prefilled ?? NEW_SCHEDULE),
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
  // The fields watch their own state, and a new `form` would draw them again.
  const [formAsOpened] = useState(form);
  const { control, formState } = form;
  useDiscardGuard(formState.isDirty, finished);
  const enabled = useWatch({ control, name: 'enabled' });
  const belowFold = useBelowFold();
  const { errors } = formState;
  const fault =
    form.problem ??
    errors.meals?.root?.message ??
    errors.meals?.message ??
    (Object.keys(errors).length > 0
      ? t('meals.editor.checkFields')
      : undefined);

  const footer = (
    <>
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
    </>
  );
  return (
    <Page footer={footer}>
      {prefilled?.enabled === false && !enabled && (
        <Notice message={t('meals.editor.startsOff')} />
      )}
      <FormProvider {...formAsOpened}>
        <ScheduleFields isNew={!opened} />
        <MealList />
        {belowFold && <ScheduleSwitches />}
      </FormProvider>
      {belowFold && opened && (
        <>
          <Button
            kind="link"
            label={t('meals.editor.duplicate')}
            onPress={() =>
              navigation.replace('ScheduleEditor', {
                prefilled: fittedBeside(
                  schedules,
                  copyForm(standing ?? opened),
                ),
              })
            }
          />
          <Button
            kind="dangerLink"
            label={t('meals.editor.delete')}
            onPress={() => askAndDelete(opened.schedule).then(setFinished)}
          />
        </>
      )}
    </Page>
  );
}
