import type { DrinkLog } from '../../../models/drinks';
import type { VolumeUnit } from '../../../models/settings';
import { localTime } from '../../time/calendar';
import { toShown } from '../../units/units';
import { forEachSliced, type Sliced } from '../slices';
import { csvOf } from '../writeCsv';

/** With it the file reads back the same in another time zone. */
export const INSTANT_HEADING = 'Instant (UTC)';

/** Millilitres are unrounded and come first, which makes them the column that an import reads. */
export function* writeDrinks(
  logs: readonly DrinkLog[],
  unit: VolumeUnit,
  zone: string,
): Sliced<string> {
  const inOunces = unit === 'oz';
  const rows: (string | number)[][] = [
    [
      'Date',
      'Time',
      'Drink',
      'Amount (ml)',
      ...(inOunces ? ['Amount (oz)'] : []),
      INSTANT_HEADING,
    ],
  ];
  yield* forEachSliced(logs, ({ date, at, iconId, volumeMl }) => {
    rows.push([
      date,
      localTime(Date.parse(at), zone),
      iconId,
      volumeMl,
      ...(inOunces ? [toShown(volumeMl, 'oz')] : []),
      at,
    ]);
  });
  return csvOf(rows);
}
