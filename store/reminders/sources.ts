import type { ReminderSource } from '../../core/data/reminders/source';
import type { RecordType } from '../../core/models/records';
import type {
  AppNotification,
  NotificationAnswer,
} from '../../core/models/reminders';
import { answerMealReminder, selectMealSource } from '../meals/reminders';
import type { Command, RootState } from '../types';
import { answerWaterReminder, selectWaterSource } from '../water/reminders';
import { openTodaysForm, selectWeighInSource } from '../weighIns/reminders';

type Subject = {
  select: (state: RootState) => ReminderSource;
  /** The records that it reads besides the settings. A change to one refills the reminders. */
  reads: RecordType[];
  kinds: AppNotification['about']['kind'][];
  /** Acts on a notification of those kinds, and resolves to what the person is told. */
  answer: (answer: NotificationAnswer) => Command<Promise<string | undefined>>;
};

/** Everything that reminds. */
const SUBJECTS: Subject[] = [
  {
    select: selectMealSource,
    reads: ['schedule', 'mealTemplate', 'dayPlan'],
    kinds: ['meal', 'start'],
    answer: answerMealReminder,
  },
  {
    select: selectWeighInSource,
    reads: ['weighIn'],
    kinds: ['weighIn'],
    answer: openTodaysForm,
  },
  {
    select: selectWaterSource,
    reads: ['drinkLog', 'drinkIcon', 'schedule', 'mealTemplate', 'dayPlan'],
    kinds: ['water'],
    answer: answerWaterReminder,
  },
];

export default SUBJECTS;
