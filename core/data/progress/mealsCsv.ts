import { csvOf, textCell } from '../importing/writeCsv';
import { minutesLate, type Outcome } from '../meals/outcomes';
import { localDate, localTime } from '../time/calendar';
import type { DayOutcomes } from './mealFigures';

/** English in every language, like the headings, so that one formula reads anyone's file. */
const OUTCOME_CELLS: Record<Outcome, string> = {
  onTime: 'on time',
  late: 'late',
  eaten: 'eaten',
  skipped: 'skipped',
  missed: 'missed',
  open: 'open',
};

export function writeMealsCsv(
  days: readonly DayOutcomes[],
  zone: string,
): string {
  // With its date, since a meal can fall after its day's midnight.
  const momentOf = (stamp?: string): string => {
    if (!stamp) return '';
    const ms = Date.parse(stamp);
    return `${localDate(ms, zone)} ${localTime(ms, zone)}`;
  };
  return csvOf([
    ['Date', 'Meal', 'Due', 'Outcome', 'Eaten', 'Minutes late', 'Note'],
    ...days.flatMap(({ date, meals }) =>
      meals.map(({ label, outcome, meal }) => [
        date,
        textCell(label),
        momentOf(meal?.time),
        OUTCOME_CELLS[outcome],
        momentOf(meal?.status === 'eaten' ? meal.markedAt : undefined),
        (meal && minutesLate(meal)) ?? '',
        textCell(meal?.note ?? ''),
      ]),
    ),
  ]);
}
