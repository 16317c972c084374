import { memo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import TextField from '../../components/forms/TextField';
import SuggestedNames from '../../components/meals/SuggestedNames';
import DateCalendar from './DateCalendar';
import WeekdayPicker from './WeekdayPicker';
import ScheduleType from './ScheduleType';
import type { ScheduleForm } from '../../core/data/meals/mealForms';

const USUAL_NAMES = ['workWeek', 'weekend', 'holiday'] as const;

/** The name, type and days of the surrounding form's schedule. */
function ScheduleFields({ isNew }: { isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const type = useWatch<ScheduleForm, 'type'>({ name: 'type' });
  return (
    <Card>
      <TextField name="name" label={t('meals.editor.name')} />
      <SuggestedNames
        field="name"
        names={USUAL_NAMES.map(name => t(`meals.scheduleNames.${name}`))}
      />
      <ScheduleType isNew={isNew} />
      {type === 'date' ? <DateCalendar /> : <WeekdayPicker />}
    </Card>
  );
}

export default memo(ScheduleFields);
