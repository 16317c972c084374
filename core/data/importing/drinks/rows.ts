import type { DrinkKey } from '../../../models/drinks';
import { namesUtc, orderNamed } from '../headers';
import {
  dateIn,
  readMoment,
  type DateOrTime,
  type WrittenDate,
} from '../moments';
import { faulty, ignored } from '../rows';
import type { Section } from '../sections';
import { excerpt, isBlank } from '../text';
import type { Row, Skipped } from '../types';
import type { DrinkColumns } from './columns';
import drinkNamed from './names';
import {
  readVolume,
  volumeUnitIn,
  volumeUnitNamed,
  type Volume,
} from './volumes';

/** A drink as its row gives it. Its unit and date order may still be open. */
export type RawDrink = Volume &
  DateOrTime & {
    line: number;
    date: WrittenDate;
    dateCell: string;
    iconId: DrinkKey;
    /** Its name, if that is none of the fourteen. */
    otherName?: string;
    instant?: number;
  };

export function createDrinkReader(
  { names, units }: Section,
  columns: DrinkColumns,
  amountAt: number,
): (row: Row) => RawDrink | Skipped {
  const nameOf = (index = -1): string => names[index] ?? '';
  const heading = `${nameOf(amountAt)} ${units[amountAt] ?? ''}`;
  const [columnUnit, columnDrink] = [
    volumeUnitIn(heading),
    drinkNamed(heading),
  ];
  const order = orderNamed(nameOf(columns.date));
  const utc = [columns.date, columns.time].map(nameOf).some(namesUtc);

  return ({ line, cells }) => {
    const cellAt = (index = -1): string => cells[index]?.trim() ?? '';
    const [written, unitCell, dateCell, name] = [
      amountAt,
      columns.unit,
      columns.date,
      columns.drink,
    ].map(cellAt) as [string, string, string, string];
    if (isBlank(written) || /^[0.,]+$/.test(written))
      return { line, ...ignored({ code: 'noAmount' }) };
    // An unquoted decimal comma cuts an amount in two.
    if (
      names.length > 0 &&
      cells.slice(names.length).some(cell => !isBlank(cell))
    )
      return { line, ...faulty({ code: 'extraCells' }) };
    const volume = readVolume(written);
    const unit =
      volume?.unit ??
      (isBlank(unitCell) ? columnUnit : volumeUnitNamed(unitCell));
    if (!volume || (!unit && !isBlank(unitCell)))
      return {
        line,
        ...faulty({
          code: 'notAmount',
          cell: excerpt(`${written} ${unitCell}`),
        }),
      };
    const moment = readMoment(dateCell);
    if (!moment?.date)
      return {
        line,
        ...faulty(
          isBlank(dateCell)
            ? { code: 'noDate' }
            : { code: 'notDate', cell: excerpt(dateCell) },
        ),
      };
    const clock = readMoment(cellAt(columns.time));
    const iconId = isBlank(name) ? (columnDrink ?? 'water') : drinkNamed(name);
    return {
      line,
      amount: volume.amount,
      unit,
      date: dateIn(moment.date, order) ?? moment.date,
      dateCell,
      timeMs:
        moment.timeMs ||
        (clock?.timeMs ?? (moment.utc ? moment.timeMs : undefined)),
      utc: utc || moment.utc || (clock?.utc === true && !clock.date),
      iconId: iconId ?? 'water',
      otherName: iconId ? undefined : excerpt(name),
      instant: Date.parse(cellAt(columns.instant)) || undefined,
    };
  };
}
