import type { TFunction } from 'i18next';
import type {
  Answers,
  ColumnChoice,
  Questions,
} from '../../core/data/importing/types';
import type { Formats } from '../../utils/formats';

type Words = { title: string; detail: string };
/** An option either answers the question, or leads to its second half. */
export type Option = Words & ({ answer: Answers } | { next: Prompt });
export type Prompt = { title: string; message: string; options: Option[] };

const describe = (
  { index, name, example }: ColumnChoice,
  t: TFunction,
): Words => ({
  title: name || t('importing.ask.column', { position: index + 1 }),
  detail: t('importing.ask.example', { example }),
});

function columnsPrompt(
  { dates, weights }: NonNullable<Questions['columns']>,
  t: TFunction,
): Prompt {
  const message = t('importing.ask.columnsOpen');
  const weightPrompt = (date: ColumnChoice): Prompt => ({
    title: t('importing.ask.whichWeight'),
    message,
    options: weights.map(weight => ({
      ...describe(weight, t),
      answer: { columns: { date: date.index, weight: weight.index } },
    })),
  });
  const [only, another] = dates;
  return only && !another
    ? weightPrompt(only)
    : {
        title: t('importing.ask.whichDate'),
        message,
        options: dates.map(date => ({
          ...describe(date, t),
          next: weightPrompt(date),
        })),
      };
}

function orderPrompt(
  { example, readings, noYear }: NonNullable<Questions['dateOrder']>,
  formats: Formats,
  t: TFunction,
): Prompt {
  const dayText = noYear ? formats.day : formats.longDate;
  return {
    title: t('importing.ask.whichDay', { example }),
    message: t('importing.ask.orderOpen'),
    options: readings.map(({ order, date }) => ({
      title: t(`importing.ask.orders.${order}`),
      detail: date ? dayText(date) : t('importing.ask.noRealDate'),
      answer: { dateOrder: order },
    })),
  };
}

function stonesPrompt(
  { example, stones, pounds, decimalPounds }: NonNullable<Questions['stones']>,
  formats: Formats,
  t: TFunction,
): Prompt {
  const readings = [
    ['pounds', String(pounds)],
    ['decimal', formats.number(decimalPounds, 1)],
  ] as const;
  return {
    title: t('importing.ask.whichStones', { example }),
    message: t('importing.ask.stonesOpen'),
    options: readings.map(([point, left]) => ({
      title: t(`importing.ask.points.${point}`),
      detail: t('importing.ask.stonesAndPounds', { stones, pounds: left }),
      answer: { stones: point },
    })),
  };
}

/** The first of the open questions, in words. */
export function promptFor(
  {
    columns,
    amountColumn,
    volumeUnit,
    person,
    unit,
    dateOrder,
    stones,
    year,
  }: Questions,
  formats: Formats,
  t: TFunction,
): Prompt | undefined {
  if (columns) return columnsPrompt(columns, t);
  if (amountColumn)
    return {
      title: t('water.files.whichAmount'),
      message: t('importing.ask.columnsOpen'),
      options: amountColumn.map(column => ({
        ...describe(column, t),
        answer: { amountColumn: column.index },
      })),
    };
  if (volumeUnit)
    return {
      title: t('water.files.whichUnit'),
      message: t('importing.ask.unitOpen'),
      options: (['ml', 'l', 'oz'] as const).map(one => ({
        title: t(`water.files.units.${one}`),
        detail: t('importing.ask.firstIs', {
          amount: volumeUnit.example,
          unit: one,
        }),
        answer: { volumeUnit: one },
      })),
    };
  if (person)
    return {
      title: t('importing.ask.whichPerson'),
      message: t('importing.ask.personOpen'),
      options: person.map(({ name, count }) => ({
        title: name || t('importing.ask.noName'),
        detail: t('importing.weighIns', { count }),
        answer: { person: name },
      })),
    };
  if (unit)
    return {
      title: t('importing.ask.whichUnit'),
      message: t('importing.ask.unitOpen'),
      options: unit.units.map(one => ({
        title: t(`importing.ask.units.${one}`),
        detail: t('importing.ask.firstIs', {
          amount: formats.number(unit.example, 1),
          unit: one,
        }),
        answer: { unit: one },
      })),
    };
  if (dateOrder) return orderPrompt(dateOrder, formats, t);
  if (stones) return stonesPrompt(stones, formats, t);
  return (
    year && {
      title: t('importing.ask.whichYear'),
      message: t('importing.ask.yearOpen'),
      options: year.map(({ year: first, from, to }) => ({
        title: String(first),
        detail: t('importing.preview.span', {
          from: formats.shortDate(from),
          to: formats.shortDate(to),
        }),
        answer: { year: first },
      })),
    }
  );
}
