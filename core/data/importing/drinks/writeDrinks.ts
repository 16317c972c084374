import type { DrinkLog } from '../../../models/drinks';
import type { VolumeUnit } from '../../../models/settings';
import { inSlices } from '../../lists';
import { localTime } from '../../time/calendar';
import { toShown } from '../../units/units';
import { ITEMS_PER_SLICE, type Sliced } from '../slices';
import { csvLines, csvOf } from '../writeCsv';

/** With it the file reads back the same in another time zone. */
export const INSTANT_HEADING = 'Instant (UTC)';

/** Millilitres are unrounded and come first, which makes them the column that an import reads. */
export function* writeDrinks(
  logs: readonly DrinkLog[],
  unit: VolumeUnit,
  zone: string,
): Sliced<string> {
  const inOunces = unit === 'oz';
  let text = csvOf([
    [
      'Date',
      'Time',
      'Drink',
      'Amount (ml)',
      ...(inOunces ? ['Amount (oz)'] : []),
      INSTANT_HEADING,
    ],
  ]);
  for (const slice of inSlices(logs, ITEMS_PER_SLICE)) {
    text += csvLines(
      slice.map(({ date, at, iconId, volumeMl }) => [
        date,
        localTime(Date.parse(at), zone),
        iconId,
        volumeMl,
        ...(inOunces ? [toShown(volumeMl, 'oz')] : []),
        at,
      ]),
    );
    yield;
  }
  return text;
}
