import { isValue } from './cells';
import { createOrderEvidence } from './dateOrder';
import { settleEntries } from './entries';
import { columnChoices, layoutOf, type Layout } from './layout';
import { plausibleUnits } from './masses';
import { createRowReader, NOT_ABOUT_WEIGHT, type RawEntry } from './rows';
import { splitSections, type Section } from './sections';
import { forEachSliced, type Sliced } from './slices';
import { readTable } from './table';
import { excerpt, fold } from './text';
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

/** More names than a household has are labels of some other kind. */
const MOST_PEOPLE = 50;

function askColumns(section: Section): ReadResult {
  const columns = columnChoices(section);
  if (section.rows.length === 0) return { error: { code: 'noRows' } };
  if (columns.dates.length === 0) return { error: { code: 'noDateColumn' } };
  return columns.weights.length > 0
    ? { ask: { columns } }
    : { error: { code: 'noWeightColumn' } };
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

/** Reads a table's weigh-ins. An answer counts only for what the file itself leaves open. */
export function* readWeights(
  { rows, delimiter }: Table,
  answers: Answers,
  here: LocalDay,
): Sliced<ReadResult> {
  const sections = yield* splitSections(rows);
  const layouts = new Map<Section, Layout | undefined>();
  for (const section of sections) {
    layouts.set(
      section,
      section.rows.length > 0 ? layoutOf(section) : undefined,
    );
    yield;
  }
  if (![...layouts.values()].some(Boolean)) {
    const largest = sections.reduce((a, b) =>
      b.rows.length > a.rows.length ? b : a,
    );
    const chosen = answers.columns && layoutOf(largest, answers.columns);
    if (!chosen) return askColumns(largest);
    layouts.set(largest, chosen);
  }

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

  const unit = answers.unit ? undefined : yield* askUnit(drafts);
  const order = evidence.verdict();
  const dateOrder = typeof order === 'string' ? order : answers.dateOrder;
  const needsOrder = drafts.some(({ date }) => typeof date !== 'string');
  const ask: Questions = {
    ...(people && person === undefined && { person: people }),
    ...(unit && { unit }),
    ...(needsOrder &&
      !dateOrder &&
      typeof order !== 'string' && { dateOrder: order }),
  };
  if (Object.keys(ask).length > 0) return { ask };

  const content = yield* settleEntries(
    drafts,
    { unit: answers.unit, person, dateOrder },
    here,
  );
  const allSkipped = skipped
    .concat(content.skipped)
    .sort((a, b) => a.line - b.line);
  return content.entries.length > 0
    ? { ...content, skipped: allSkipped }
    : nothingUsable(allSkipped);
}

export function* readWeightFile(
  bytes: Uint8Array,
  answers: Answers,
  here: LocalDay,
): Sliced<ReadResult> {
  const table = yield* readTable(bytes);
  return 'error' in table ? table : yield* readWeights(table, answers, here);
}
