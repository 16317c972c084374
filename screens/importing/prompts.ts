import type {
  Answers,
  ColumnChoice,
  DateOrder,
  FileUnit,
  Questions,
} from '../../core/data/importing/types';
import counted from '../../core/data/counted';
import type { Formats } from '../../utils/formats';

type Words = { title: string; detail: string };
/** An option either answers the question, or leads to its second half. */
export type Option = Words & ({ answer: Answers } | { next: Prompt });
export type Prompt = { title: string; message: string; options: Option[] };

const UNIT_NAMES: Record<FileUnit, string> = {
  kg: 'Kilograms',
  lb: 'Pounds',
  st: 'Stones',
  g: 'Grams',
  jin: 'Jin',
};
const ORDER_NAMES: Record<DateOrder, string> = {
  dmy: 'Day first',
  mdy: 'Month first',
  ymd: 'Year first',
};

const describe = ({ name, example }: ColumnChoice): Words => ({
  title: name,
  detail: `For example ${example}`,
});

function columnsPrompt({
  dates,
  weights,
}: NonNullable<Questions['columns']>): Prompt {
  const message = 'The file’s headings don’t settle it.';
  const weightPrompt = (date: ColumnChoice): Prompt => ({
    title: 'Which column is your weight?',
    message,
    options: weights.map(weight => ({
      ...describe(weight),
      answer: { columns: { date: date.index, weight: weight.index } },
    })),
  });
  const [only, another] = dates;
  return only && !another
    ? weightPrompt(only)
    : {
        title: 'Which column is the date?',
        message,
        options: dates.map(date => ({
          ...describe(date),
          next: weightPrompt(date),
        })),
      };
}

/** The first of the open questions, in words. */
export function promptFor(
  { columns, person, unit, dateOrder }: Questions,
  formats: Formats,
): Prompt | undefined {
  if (columns) return columnsPrompt(columns);
  if (person)
    return {
      title: 'Whose weigh-ins are yours?',
      message: 'The file has more than one person.',
      options: person.map(({ name, count }) => ({
        title: name || 'No name',
        detail: counted(count, 'weigh-in'),
        answer: { person: name },
      })),
    };
  if (unit)
    return {
      title: 'Which unit are the weights in?',
      message: 'The file doesn’t say.',
      options: unit.units.map(one => ({
        title: UNIT_NAMES[one],
        detail: `The first is ${formats.number(unit.example, 1)} ${one}`,
        answer: { unit: one },
      })),
    };
  return (
    dateOrder && {
      title: `Which day is ${dateOrder.example}?`,
      message: 'The file’s dates can be read in more than one way.',
      options: dateOrder.readings.map(({ order, date }) => ({
        title: ORDER_NAMES[order],
        detail: date
          ? formats.longDate(date)
          : 'No real date: its row is skipped',
        answer: { dateOrder: order },
      })),
    }
  );
}
