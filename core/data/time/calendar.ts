export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const clocks = new Map<string, Intl.DateTimeFormat>();

function clockIn(timeZone: string): Intl.DateTimeFormat {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  clocks.set(timeZone, clock);
  return clock;
}

/**
 * Zones that a device reports and Intl refuses: Android's bare offset, and a browser's name for a
 * zone that it could not make out, which runs on UTC.
 */
const FIXED_ZONE = /^GMT([+-])(\d\d):(\d\d)$|^Etc\/Unknown$/;

/** Some engines write midnight as 24:00, and an iPhone's 12-hour setting may override `hour12`. */
function hourOfDay(hour: number, text: string): number {
  if (/PM/i.test(text)) return (hour % 12) + 12;
  return hour % (/AM/i.test(text) ? 12 : 24);
}

// Hermes is unreliable with `timeZoneName` and `formatToParts`, on which the date libraries' zone
// support rests. So the offset comes from the digits of a plainly formatted time.
function readOffsetMs(minuteMs: number, zone: string): number {
  const fixed = FIXED_ZONE.exec(zone);
  if (fixed) {
    const [, sign, hours = 0, minutes = 0] = fixed;
    const size = Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS;
    return sign === '-' ? -size : size;
  }
  const text = clockIn(zone).format(minuteMs);
  const [month = NaN, day, year = NaN, hour = NaN, minute] =
    text.match(/\d+/g)?.map(Number) ?? [];
  return (
    Date.UTC(year, month - 1, day, hourOfDay(hour, text), minute) - minuteMs
  );
}

const offsets = new Map<string, number>();
const OFFSETS_KEPT = 2000;

function keptOffsetMs(ms: number, zone: string): number {
  const minute = Math.floor(ms / MINUTE_MS);
  const key = `${zone} ${minute}`;
  const offset = offsets.get(key) ?? readOffsetMs(minute * MINUTE_MS, zone);
  if (offsets.size >= OFFSETS_KEPT) offsets.clear();
  offsets.set(key, offset);
  return offset;
}

/** Intl is slow, so it is asked about a day's two ends, and about the minute only where they differ. */
function offsetMs(ms: number, zone: string): number {
  const dayStart = Math.floor(ms / DAY_MS) * DAY_MS;
  const atStart = keptOffsetMs(dayStart, zone);
  return atStart === keptOffsetMs(dayStart + DAY_MS, zone)
    ? atStart
    : keptOffsetMs(ms, zone);
}

function wallClock(ms: number, zone: string): string {
  return new Date(ms + offsetMs(ms, zone)).toISOString();
}

/** The calendar date of an instant in a zone, YYYY-MM-DD. */
export function localDate(ms: number, zone: string): string {
  return wallClock(ms, zone).slice(0, 10);
}

/** The clock time of an instant in a zone, HH:mm. */
export function localTime(ms: number, zone: string): string {
  return wallClock(ms, zone).slice(11, 16);
}

/**
 * The instant at which a zone's clocks show a time. A time that a clock change skips moves forward
 * by the gap, and one that happens twice is the first.
 */
export function instantOf(date: string, time: string, zone: string): number {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const [before = wall, after = wall] = [wall - DAY_MS, wall + DAY_MS].map(
    near => wall - offsetMs(near, zone),
  );
  return [before, after].find(ms => ms + offsetMs(ms, zone) === wall) ?? before;
}

/** Days since 1970-01-01. Arithmetic on these needs no zone. */
export function dayNumber(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export function dateOfDay(day: number): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

export function shiftDate(date: string, days: number): string {
  return dateOfDay(dayNumber(date) + days);
}

/** Both ends are included. */
export function datesBetween(from: string, to: string): string[] {
  return Array.from(
    { length: dayNumber(to) - dayNumber(from) + 1 },
    (_, index) => dateOfDay(dayNumber(from) + index),
  );
}

/** 0 is Sunday. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay();
}
