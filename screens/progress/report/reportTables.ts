import type { TFunction } from 'i18next';
import type {
  DayOutcomes,
  MealFigures,
} from '../../../core/data/progress/mealFigures';
import type { Report } from '../../../store/progress/commands';
import type { Formats } from '../../../utils/formats';
import { element, type Content, type Markup } from '../../../utils/markup';
import { NO_FIGURE, outcomesToList } from '../progressWords';

type Column<Row> = {
  heading: string;
  cell: (row: Row) => Content;
  /** It wraps, and takes the width that the figures leave. */
  wide?: boolean;
};

function table<Row>(columns: Column<Row>[], rows: Row[]): Markup {
  const line = (tag: string, of: (column: Column<Row>) => Content): Markup =>
    element(
      'tr',
      {},
      columns.map(column =>
        element(tag, { class: column.wide ? 'words' : undefined }, of(column)),
      ),
    );
  return element(
    'table',
    {},
    element(
      'thead',
      {},
      line('th', ({ heading }) => heading),
    ),
    element(
      'tbody',
      {},
      rows.map(row => line('td', ({ cell }) => cell(row))),
    ),
  );
}

export function tableByMeal(
  { byName, tally }: MealFigures,
  t: TFunction,
): Markup {
  type Row = MealFigures['byName'][number];
  return table<Row>(
    [
      {
        heading: t('progress.report.meal'),
        cell: row => row.label,
        wide: true,
      },
      ...outcomesToList(tally).map(outcome => ({
        heading: t(`progress.report.outcomes.${outcome}`),
        cell: (row: Row) => row.tally[outcome],
      })),
    ],
    [...byName, { label: t('progress.report.allMeals'), tally }],
  );
}

function mealEntry(
  { label, outcome, meal }: DayOutcomes['meals'][number],
  formats: Formats,
  t: TFunction,
): Markup {
  const time = meal?.markedAt ? formats.timeAt(meal.markedAt) : '';
  return element(
    'span',
    { class: 'meal' },
    // Isolated, so that a name written right to left does not reorder its neighbours.
    element('b', {}, element('bdi', {}, label)),
    ' ',
    t(`progress.report.entries.${outcome}`, { time }),
    meal?.note ? [' ', element('i', {}, element('bdi', {}, meal.note))] : '',
    ' ',
  );
}

export function tableByDay(
  { meals, drinks, weights }: Report,
  formats: Formats,
  t: TFunction,
): Markup {
  const dayColumn: Column<DayOutcomes> = {
    heading: t('progress.report.day'),
    cell: ({ date }) => formats.weekdayAndDay(date),
  };
  const mealsColumn: Column<DayOutcomes> = {
    heading: t('progress.meals'),
    cell: day =>
      day.meals.length > 0
        ? day.meals.map(meal => mealEntry(meal, formats, t))
        : NO_FIGURE,
    wide: true,
  };
  const drinksColumn: Column<DayOutcomes> = {
    heading: t('progress.report.drinks'),
    cell({ date }) {
      const totalMl = drinks?.days.find(day => day.date === date)?.totalMl;
      return totalMl ? formats.volume(totalMl) : NO_FIGURE;
    },
  };
  const weightColumn: Column<DayOutcomes> = {
    heading: t('progress.report.weight'),
    cell({ date }) {
      const point = weights.findLast(weighIn => weighIn.date === date);
      return point ? formats.weight(point.weightKg) : NO_FIGURE;
    },
  };
  return table(
    [dayColumn, mealsColumn, ...(drinks ? [drinksColumn] : []), weightColumn],
    meals.days,
  );
}
