import { fold } from './text';
import type { DateOrder, FileUnit } from './types';
import {
  BIRTH_DATE,
  DATES,
  DRINKS,
  NOT_A_READING,
  NOTE_ONLY_ALONE,
  OTHER_DATE,
  ROLES,
  TIME,
  UNITS,
  VOLUMES,
  WEIGHT,
  WEIGHT_ALONE,
  WEIGHT_FILLER,
  WEIGHT_VARIANT,
} from './vocabulary';

export type ColumnRole = keyof typeof ROLES;

/** Longer text is prose, not a name. */
const LONGEST_NAME = 100;
const PUNCTUATION = /[\s!-$&-/:-@[-`{-~]+/g;
const BRACKETS = /[([].*[)\]]/;
/** As in "com.samsung.health.weight.start_time" and "HKQuantityTypeIdentifierBodyMass". */
const NAMESPACE = /^(\w+\.){3,}|^hkquantitytypeidentifier/;

const UNIT_OF_WORD = new Map(
  Object.entries(UNITS).flatMap(([unit, words]) =>
    words.map(word => [word, unit as FileUnit] as const),
  ),
);

const anyOf = (...lists: string[][]): string => `(?:${lists.flat().join('|')})`;

function weightPattern(nouns: string[], ...extras: string[][]): RegExp {
  const extra = `${anyOf(WEIGHT_FILLER, ...extras)}*`;
  const unit = anyOf([...UNIT_OF_WORD.keys()]);
  return new RegExp(`^${extra}(?:${anyOf(nouns)}${extra}){1,2}(${unit})?$`);
}

/** The plainest name first. The last is a unit alone, as in a column called "kg". */
const WEIGHT_PATTERNS = [
  weightPattern(WEIGHT),
  weightPattern([...WEIGHT, ...WEIGHT_ALONE], WEIGHT_VARIANT),
  new RegExp(`^(${anyOf([...UNIT_OF_WORD.keys()])})$`),
];
const VALUE_PATTERN = weightPattern(ROLES.value);

/** A name without case, spaces or punctuation: "Weight (kg)", "weight_kg" and "WeightKg" are one. */
function squeeze(name: string): string {
  if (name.length > LONGEST_NAME) return '';
  return fold(name).replace(NAMESPACE, '').replace(PUNCTUATION, '');
}

function withoutBrackets(name: string): string {
  return squeeze(fold(name.slice(0, LONGEST_NAME)).replace(BRACKETS, ''));
}

export function unitNamed(text: string): FileUnit | undefined {
  return UNIT_OF_WORD.get(squeeze(text));
}

export function hasRole(name: string, role: ColumnRole): boolean {
  return ROLES[role].includes(withoutBrackets(name));
}

/** A longer name with a word for notes in it, such as "Notes / comments" or "Tagesnotiz". */
export function mentionsNotes(name: string): boolean {
  const squeezed = squeeze(name);
  return ROLES.note.some(
    word => !NOTE_ONLY_ALONE.includes(word) && squeezed.includes(word),
  );
}

/** A column of amounts drunk, such as "Water" or "Amount (ml)". It is never offered as the weight. */
export function namesDrinkAmount(name: string): boolean {
  const words = fold(name).split(PUNCTUATION);
  return (
    DRINKS.includes(squeeze(name)) || words.some(word => VOLUMES.includes(word))
  );
}

export function namesTime(name: string): boolean {
  return TIME.includes(withoutBrackets(name));
}

export type WeightName = { rank: number; unit?: FileUnit };

function matchName(name: string, patterns: RegExp[]): WeightName | undefined {
  const squeezed = squeeze(name);
  for (const [rank, pattern] of patterns.entries()) {
    const match = pattern.exec(squeezed);
    if (match) return { rank, unit: UNIT_OF_WORD.get(match[1] ?? '') };
  }
  return undefined;
}

/** Whether a name means the body's weight. A lower rank is a plainer name. */
export function readWeightName(name: string): WeightName | undefined {
  return matchName(name, WEIGHT_PATTERNS);
}

export function readValueName(name: string): WeightName | undefined {
  return matchName(name, [VALUE_PATTERN]);
}

/** In a file with a row for each metric. Brackets may name the source: "Weight (Google Fit)". */
export function readWeightMetric(metric: string): WeightName | undefined {
  return (
    readWeightName(metric) ??
    (NOT_A_READING.test(fold(metric))
      ? undefined
      : readWeightName(withoutBrackets(metric)))
  );
}

/** The unit that a name or a sentence mentions, if it mentions just one. */
export function unitMentioned(text: string): FileUnit | undefined {
  const units = new Set(
    fold(text)
      .split(PUNCTUATION)
      .map(word => UNIT_OF_WORD.get(word)),
  );
  units.delete(undefined);
  return units.size === 1 ? [...units][0] : undefined;
}

/** The unit set by a line above the table, such as "#Units: kg", but not by "Goal: 70 kg". */
export function unitDeclared(line: string): FileUnit | undefined {
  const onTopic = fold(line)
    .split(PUNCTUATION)
    .some(word => ROLES.unit.includes(word) || WEIGHT.includes(word));
  return onTopic && !/\d/.test(line) ? unitMentioned(line) : undefined;
}

export const UNNAMED_DATE_RANK = DATES.length + 1;

/** How likely a column of dates is to be the weighing's. A lower rank is likelier. */
export function dateRank(name: string): number {
  const bare = withoutBrackets(name).replace(/(utc|gmt|local|ms)$/, '');
  const rank = DATES.findIndex(words => words.includes(bare));
  if (rank >= 0) return rank;
  if (TIME.includes(bare)) return DATES.length;
  if (BIRTH_DATE.test(bare)) return Infinity;
  return UNNAMED_DATE_RANK + Number(OTHER_DATE.test(bare));
}

export function namesUtc(name: string): boolean {
  return /(utc|gmt)\W*$/i.test(name);
}

/** The order spelled out in a name such as "Date (dd/mm/yyyy)" or "Datum (TT.MM.JJ)". */
export function orderNamed(name: string): DateOrder | undefined {
  const text = fold(name);
  if (/(yy|aa|jj)\W?mm\W?(dd|tt)|aa\W?mm\W?jj/.test(text)) return 'ymd';
  if (/(dd|tt|jj|gg)\W?mm/.test(text)) return 'dmy';
  return /mm\W?dd/.test(text) ? 'mdy' : undefined;
}
