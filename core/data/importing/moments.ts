import { isExists } from 'date-fns/isExists';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/calendar';
import { fold } from './text';
import type { DateOrder } from './types';
import { DATE_FILLER, MONTHS, WEEKDAYS } from './vocabulary';

/** A date as YYYY-MM-DD, or what it would be in each order that makes it a real date. */
export type WrittenDate = string | Partial<Record<DateOrder, string>>;

/** A date, a time of day, or both. */
export type DateOrTime = {
  date?: WrittenDate;
  timeMs?: number;
  utc: boolean;
  /** The cell gives only a day and a month, and `date` is in the stand-in year. */
  noYear?: boolean;
};

/** A leap year, so that every day and month is a real date in it. */
export const STAND_IN_YEAR = '2000';

export function dateIn(
  date: WrittenDate,
  order: DateOrder | undefined,
): string | undefined {
  return typeof date === 'string' ? date : order && date[order];
}

const LONGEST_SPELLING = 100;
const FIRST_YEAR = 1900;
/** Spreadsheets count days from 30 December 1899. */
const SERIAL_OF_1970 = 25_569;

const MORNING = /^(a|上午|午前)/;
const HALF_DAY = String.raw`[ap]\.? ?m\b\.?`;
const CLOCK = new RegExp(
  [
    String.raw`(?:^|[\s,_t]|(上午|下午|午前|午後)\s*)(\d{1,2})`,
    String.raw`(?::(\d\d?)(?::(\d\d?)(?:[.,]\d+)?)?|h(\d\d)?|\.(\d\d)$|(?=\s*${HALF_DAY}))`,
    String.raw`\s*(${HALF_DAY})?`,
    String.raw`\s*((?:z|utc|gmt|[ecmp][sd]t|[cew]es?t|[bij]st|ae[sd]t)\b)?`,
    String.raw`\s*([+-]\d\d?(?::?\d\d)?)?`,
  ].join(''),
);

function shortenings(word: string, shortest: number): string[] {
  return Array.from({ length: word.length - shortest + 1 }, (_, extra) =>
    word.slice(0, shortest + extra),
  );
}

/** A shortening that two months share, such as "jui", maps to 0. */
const MONTH_OF_WORD = new Map<string, number>();
MONTHS.forEach(names =>
  names.forEach((name, at) =>
    shortenings(name, 3).forEach(word => {
      const known = MONTH_OF_WORD.get(word) ?? at + 1;
      MONTH_OF_WORD.set(word, known === at + 1 ? known : 0);
    }),
  ),
);

const WEEKDAY_WORDS = new Set(WEEKDAYS.flatMap(name => shortenings(name, 2)));
const IGNORED_WORDS = new Set([...DATE_FILLER, ...WEEKDAY_WORDS]);

export function isWeekday(cell: string): boolean {
  return WEEKDAY_WORDS.has(fold(cell).replace(/\.$/, ''));
}

function realDate(year = '', month = '', day = ''): string | undefined {
  if (month.length > 2 || day.length > 2) return undefined;
  const century = Number(year) < 70 ? '20' : '19';
  const full = year.length === 2 ? century + year : year;
  return full.length === 4 &&
    Number(full) >= FIRST_YEAR &&
    isExists(Number(full), Number(month) - 1, Number(day))
    ? `${full}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
    : undefined;
}

type DateParts = { numbers: string[]; month?: string; namesMonth: boolean };

function partsOf(text: string): DateParts | undefined {
  const words = text.match(/[^\d\s.,/'"-]+/g) ?? [];
  if (!words.every(word => IGNORED_WORDS.has(word) || MONTH_OF_WORD.has(word)))
    return undefined;
  return {
    numbers: text.match(/\d+/g) ?? [],
    // The month is the last such word, since "mar" can also open a date as a Tuesday.
    month: words
      .map(word => MONTH_OF_WORD.get(word))
      .filter(Boolean)
      .at(-1)
      ?.toString(),
    namesMonth: words.some(word => !IGNORED_WORDS.has(word)),
  };
}

function inEachOrder(a = '', b = '', c = ''): WrittenDate | undefined {
  const dates = {
    dmy: realDate(c, b, a),
    mdy: realDate(c, a, b),
    ymd: realDate(a, b, c),
  };
  return (dates.dmy ?? dates.mdy ?? dates.ymd) ? dates : undefined;
}

function readDate(text: string): WrittenDate | undefined {
  const { numbers = [], month, namesMonth } = partsOf(text) ?? {};
  const [a = '', b, c] = numbers;
  if (numbers.length === 2 && month)
    return a.length === 4 ? realDate(a, month, b) : realDate(b, month, a);
  if (numbers.length === 1 && a.length === 6 && !namesMonth)
    return inEachOrder(a.slice(0, 2), a.slice(2, 4), a.slice(4));
  if (numbers.length === 1 && a.length === 8 && !namesMonth)
    return realDate(a.slice(0, 4), a.slice(4, 6), a.slice(6));
  if (numbers.length !== 3 || namesMonth) return undefined;
  return a.length === 4 ? realDate(a, b, c) : inEachOrder(a, b, c);
}

function readDayAndMonth(text: string): WrittenDate | undefined {
  const { numbers = [], month, namesMonth } = partsOf(text) ?? {};
  const [a, b] = numbers;
  if (numbers.length === 1 && month) return realDate(STAND_IN_YEAR, month, a);
  if (numbers.length !== 2 || namesMonth) return undefined;
  return text.includes('月') || text.includes(fold('월'))
    ? realDate(STAND_IN_YEAR, a, b)
    : inEachOrder(a, b, STAND_IN_YEAR);
}

function atInstant(ms: number, utc: boolean): DateOrTime {
  const date = new Date(ms).toISOString().slice(0, 10);
  return { date, timeMs: ms % DAY_MS, utc };
}

/** 20250131, a spreadsheet's serial number, or Unix time in seconds down to nanoseconds. */
function readNumeric(whole: string, amount: number): DateOrTime | undefined {
  if (whole === '0') return { timeMs: amount * DAY_MS, utc: false };
  if (whole.length === 8 || whole.length === 14) {
    const date = realDate(
      whole.slice(0, 4),
      whole.slice(4, 6),
      whole.slice(6, 8),
    );
    const [hours = 0, minutes = 0] = (whole.slice(8).match(/../g) ?? []).map(
      Number,
    );
    const timeMs =
      whole.length > 8 ? hours * HOUR_MS + minutes * MINUTE_MS : undefined;
    return date ? { date, timeMs, utc: false } : undefined;
  }
  if (whole.length === 5 && amount > SERIAL_OF_1970)
    return atInstant(Math.round((amount - SERIAL_OF_1970) * DAY_MS), false);
  return [10, 13, 16, 19].includes(whole.length)
    ? atInstant(amount * 10 ** (13 - whole.length), true)
    : undefined;
}

function readClock(match: RegExpExecArray): DateOrTime | undefined {
  const [, before, hour, colon, second, french, dot, after, zone, offset] =
    match;
  const half = before ?? after;
  const minutes = Number(colon ?? french ?? dot ?? 0);
  let hours = Number(hour);
  if (hours > 24 || minutes > 59) return undefined;
  if (half && hours <= 12) hours = (hours % 12) + (MORNING.test(half) ? 0 : 12);
  return {
    timeMs: hours * HOUR_MS + minutes * MINUTE_MS + Number(second ?? 0) * 1000,
    utc: offset ? !/[1-9]/.test(offset) : /^(z|utc|gmt)$/.test(zone ?? ''),
  };
}

function plainSpelling(cell: string): string {
  return fold(cell)
    .replace(/\(\D*\)|\[\D*\]/, '')
    .replace(fold('오전'), '午前')
    .replace(fold('오후'), '午後')
    .trim();
}

function withClock(
  text: string,
  readRest: (rest: string) => WrittenDate | undefined,
): DateOrTime | undefined {
  const match = CLOCK.exec(text);
  const clock = match ? readClock(match) : { utc: false };
  const rest = match ? text.replace(match[0], ' ').trim() : text;
  if (!clock || !rest) return clock;
  const date = readRest(rest);
  return date ? { ...clock, date } : undefined;
}

/** Reads a cell as a date, a time or both. Every word in it must be accounted for. */
export function readMoment(cell: string): DateOrTime | undefined {
  if (cell.length > LONGEST_SPELLING || !/[\d０-９]/.test(cell))
    return undefined;
  const text = plainSpelling(cell);
  const [, whole] = /^(\d+)(?:[.,]\d+)?$/.exec(text) ?? [];
  const numeric = whole && readNumeric(whole, Number(text.replace(',', '.')));
  if (numeric) return numeric;

  return withClock(text, readDate);
}

/** A day and a month with no year, perhaps with a time. "14.03" is one, though it is a number too. */
export function readYearless(cell: string): DateOrTime | undefined {
  if (cell.length > LONGEST_SPELLING) return undefined;
  const text = plainSpelling(cell);
  const date = readDayAndMonth(text);
  const moment = date ? { date, utc: false } : withClock(text, readDayAndMonth);
  return moment?.date ? { ...moment, noYear: true } : undefined;
}
