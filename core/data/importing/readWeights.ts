import { isValue } from './cells';
import { createOrderEvidence } from './dateOrder';
import { holdsDrinks } from './drinkLogs';
import { settleEntries } from './entries';
import { namesDrinkAmount } from './headers';
import { columnChoices, layoutOf, type Layout } from './layout';
import { encodingCautions, textColumnCautions } from './leftOut';
import { plausibleUnits } from './masses';
import { readMoment } from './moments';
import {
  createRowReader,
  faulty,
  ignored,
  NOT_ABOUT_WEIGHT,
  type RawEntry,
} from './rows';
import { splitSections, type Section } from './sections';
import { forEachSliced, type Sliced } from './slices';
import { endsInOnePound, stonesVerdict } from './stones';
import { excerpt, fold, hasLostBytes } from './text';
import type {
  Answers,
  FileUnit,
  LocalDay,
  ReadResult,
  Questions,
  FileError,
  Skipped,
  Table,
} from './types';
import { askYear, withYears } from './years';

/** More names than a household has are labels of some other kind. */
const MOST_PEOPLE = 50;

function askColumns(section: Section): ReadResult {
  const columns = columnChoices(section);
  if (section.rows.length === 0) return { error: { code: 'noRows' } };
  if (columns.dates.length === 0) return { error: { code: 'noDateColumn' } };
  if (columns.weights.length > 0) return { ask: { columns } };
  const code = section.names.some(namesDrinkAmount)
    ? 'drinks'
    : 'noWeightColumn';
  return { error: { code } };
}

function* askPerson(drafts: readonly RawEntry[]): Sliced<Questions['person']> {
  const people = new Map<string, { name: string; count: number }>();
  yield* forEachSliced(drafts, ({ person }) => {
    const { name, count } = people.get(fold(person)) ?? {
      name: person,
      count: 0,
    };
    people.set(fold(person), { name, count: count + 1 });
  });
  return people.size > 1 ? [...people.values()] : undefined;
}

function* askUnit(drafts: readonly RawEntry[]): Sliced<Questions['unit']> {
  const units = new Set<FileUnit>();
  let example: number | undefined;
  yield* forEachSliced(drafts, draft => {
    const plausible = draft.unit ? [] : plausibleUnits(draft);
    // Stones and grams are offered only for numbers that pounds can't explain.
    if (!plausible.includes('lb')) plausible.forEach(unit => units.add(unit));
    if (plausible.length > 0) example ??= draft.amount;
  });
  const rare = (['st', 'g'] as const).filter(unit => units.has(unit));
  return example ? { example, units: ['kg', 'lb', ...rare] } : undefined;
}

function nothingUsable(skipped: readonly Skipped[]): FileError {
  const first = skipped.find(({ fault }) => fault) ?? skipped[0];
  return {
    error: first
      ? { code: 'nothingUsable', line: first.line, reason: first.reason }
      : { code: 'noWeighIns' },
  };
}

type Layouts = Map<Section, Layout | undefined>;

/** Each section's layout, or the question or refusal where none has one. */
function* findLayouts(
  rows: Table['rows'],
  answers: Answers,
): Sliced<Layouts | ReadResult> {
  const sections = yield* splitSections(rows);
  const layouts: Layouts = new Map();
  for (const section of sections) {
    layouts.set(
      section,
      section.rows.length > 0 && !holdsDrinks(section)
        ? layoutOf(section)
        : undefined,
    );
    yield;
  }
  if (![...layouts.values()].some(Boolean)) {
    const largest = sections.reduce((a, b) =>
      b.rows.length > a.rows.length ? b : a,
    );
    if (holdsDrinks(largest)) return { error: { code: 'drinks' } };
    const chosen = answers.columns && layoutOf(largest, answers.columns);
    if (!chosen) return askColumns(largest);
    layouts.set(largest, chosen);
  }
  return layouts;
}

function* readRows(
  { rows, delimiter, dropsZeros }: Table,
  answers: Answers,
  here: LocalDay,
): Sliced<ReadResult> {
  const layouts = yield* findLayouts(rows, answers);
  if (!(layouts instanceof Map)) return layouts;

  const drafts: RawEntry[] = [];
  const skipped: Skipped[] = [];
  const evidence = createOrderEvidence();
  for (const [section, layout] of layouts) {
    const read =
      layout &&
      createRowReader({ section, layout, delimiter, onDate: evidence.note });
    yield* forEachSliced(section.rows, row => {
      const result = read?.(row);
      if (result && 'reason' in result) skipped.push(result);
      else if (result) drafts.push(result);
      else if (!read && row.cells.some(isValue))
        skipped.push({ line: row.line, ...NOT_ABOUT_WEIGHT });
    });
  }

  const people = yield* askPerson(drafts);
  const person = people && answers.person;
  if (people && people.length > MOST_PEOPLE)
    return { error: { code: 'tooManyPeople', people: MOST_PEOPLE } };
  if (
    person !== undefined &&
    !people?.some(({ name }) => fold(name) === fold(person))
  )
    return {
      error: {
        code: 'unknownPerson',
        person: excerpt(person),
        names: (people ?? []).map(({ name }) => excerpt(name)),
      },
    };

  const own: RawEntry[] = [];
  yield* forEachSliced(drafts, draft => {
    if (person === undefined || fold(draft.person) === fold(person))
      own.push(draft);
    else
      skipped.push({ line: draft.line, ...ignored({ code: 'otherPerson' }) });
  });

  const unit = answers.unit ? undefined : yield* askUnit(own);
  const order = evidence.verdict();
  const dateOrder = typeof order === 'string' ? order : answers.dateOrder;
  const needsOrder = own.some(({ date }) => typeof date !== 'string');
  const point = stonesVerdict(own, answers);
  const stones = typeof point === 'string' ? point : undefined;
  const year = answers.year ? undefined : askYear(own, dateOrder, here.today);
  const ask: Questions = {
    ...(people && person === undefined && { person: people }),
    ...(unit && { unit }),
    ...(needsOrder &&
      !dateOrder &&
      typeof order !== 'string' && {
        dateOrder: { ...order, noYear: !readMoment(order.example)?.date },
      }),
    ...(typeof point !== 'string' && { stones: point }),
    ...(year && { year }),
  };
  if (Object.keys(ask).length > 0) return { ask };

  const settled = { unit: answers.unit, dateOrder, stones };
  const clear = own.filter(draft => {
    if (!dropsZeros || !endsInOnePound(draft, settled)) return true;
    skipped.push({
      line: draft.line,
      ...faulty({ code: 'oneOrTenPounds', cell: draft.written }),
    });
    return false;
  });
  const { lines, ...content } = yield* settleEntries(
    withYears(clear, dateOrder, answers.year),
    settled,
    here,
  );
  const allSkipped = skipped
    .concat(content.skipped)
    .sort((a, b) => a.line - b.line);
  if (content.entries.length === 0) return nothingUsable(allSkipped);
  const cautions = [...encodingCautions(rows, allSkipped), ...content.cautions];
  for (const [section, layout] of layouts)
    if (layout)
      cautions.push(...(yield* textColumnCautions(section, layout, lines)));
  return { ...content, skipped: allSkipped, cautions };
}

/** The refusals that a misspelt heading or month can cause. */
const UNREAD_WORDS = ['noDateColumn', 'noWeightColumn', 'nothingUsable'];

/** Reads a table's weigh-ins. An answer counts only for what the file itself leaves open. */
export function* readWeights(
  table: Table,
  answers: Answers,
  here: LocalDay,
): Sliced<ReadResult> {
  const result = yield* readRows(table, answers, here);
  if (!('error' in result) || !UNREAD_WORDS.includes(result.error.code))
    return result;
  const line = 'line' in result.error ? result.error.line : undefined;
  const garbled = table.rows.find(
    row => (line ?? row.line) === row.line && row.cells.some(hasLostBytes),
  );
  return garbled ? { error: { code: 'notUtf8', line: garbled.line } } : result;
}
