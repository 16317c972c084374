import { POUNDS_PER_STONE } from '../../units/stones';
import { damaged, RefusedFile, type ByteStream, type Pause } from './bytes';
import type { FileContents } from './contents';
import { limitRows, tableOfRecords } from './records';
import { forEachTag, type Attributes } from './xml';

/*
 * Nearly all of an export is steps and heartbeats. Decoding and parsing them would take many times
 * as long as finding the few wanted tags among the bytes, and parsing only those.
 */

const WEIGHT = 'HKQuantityTypeIdentifierBodyMass';
const WATER = 'HKQuantityTypeIdentifierDietaryWater';

const asBytes = (text: string): number[] =>
  [...text].map(letter => letter.charCodeAt(0));

/** The ends of the two types, each from a letter that is rare in an export. */
const MARKS = ['BodyMass', 'Water'].map(asBytes);
const CLOSING_TAG = '</HealthData>';
/** XML has this byte only where a tag starts. */
const TAG_START = '<'.charCodeAt(0);
const LONGEST_TAG = 2 ** 20;

export function isAppleHealth(opening: string): boolean {
  return /<(!DOCTYPE\s+)?HealthData\b/.test(opening);
}

/** Where the tags start that hold a mark. */
function markedTags(bytes: Uint8Array): number[] {
  const starts = new Set<number>();
  for (const mark of MARKS) {
    const [first = 0] = mark;
    for (
      let at = bytes.indexOf(first);
      at >= 0;
      at = bytes.indexOf(first, at + 1)
    ) {
      let length = 1;
      while (length < mark.length && bytes[at + length] === mark[length])
        length += 1;
      if (length === mark.length) {
        starts.add(bytes.lastIndexOf(TAG_START, at));
        at = bytes.indexOf(TAG_START, at);
        if (at < 0) break;
      }
    }
  }
  return [...starts].filter(start => start >= 0);
}

function weightCells({
  startDate = '',
  value = '',
  unit = '',
}: Attributes): string[] {
  // Health's stones are always decimal, which the reader would have to ask.
  return unit === 'st' && Number(value) > 0
    ? [startDate, (Number(value) * POUNDS_PER_STONE).toFixed(4), 'lb']
    : [startDate, value, unit];
}

export async function readAppleHealth(
  xml: ByteStream,
  pause: Pause,
): Promise<FileContents> {
  const decoder = new TextDecoder();
  const weights: string[][] = [];
  // A record that is part of a meal is written twice: within the meal, and by itself.
  const drinks = new Map<string, string[]>();

  function keep(record: Attributes): void {
    const { type, startDate = '', value = '', unit = '' } = record;
    if (type === WEIGHT) weights.push(weightCells(record));
    if (type === WATER) {
      const cells = [startDate, value, unit];
      drinks.set(
        [record.sourceName, record.creationDate, ...cells].join(),
        cells,
      );
    }
    limitRows(Math.max(weights.length, drinks.size));
  }

  /** From the start of the last tag, which may go on in the next piece. */
  let rest = new Uint8Array(0);
  await xml.pour(piece => {
    const bytes = new Uint8Array(rest.length + piece.length);
    bytes.set(rest);
    bytes.set(piece, rest.length);
    const lastTag = Math.max(bytes.lastIndexOf(TAG_START), 0);
    for (const start of markedTags(bytes.subarray(0, lastTag))) {
      const tag = decoder.decode(
        bytes.subarray(start, bytes.indexOf(TAG_START, start + 1)),
      );
      if (/^<Record\s/.test(tag)) forEachTag(tag, (_, record) => keep(record));
    }
    rest = bytes.subarray(lastTag);
    if (rest.length > LONGEST_TAG) throw damaged();
    return true;
  }, pause);

  if (!decoder.decode(rest).startsWith(CLOSING_TAG)) throw damaged();
  if (weights.length + drinks.size === 0)
    throw new RefusedFile({ code: 'healthWithoutWeights' });
  return {
    ...(weights.length > 0 && {
      weights: tableOfRecords(['Date', 'Weight', 'Unit'], weights),
    }),
    ...(drinks.size > 0 && {
      drinks: tableOfRecords(['Time', 'Amount', 'Unit'], [...drinks.values()]),
    }),
  };
}
