import type { Version } from '../../../models/records';
import { DEFAULT_OPTIONS } from '../../../models/settings';
import type { StampedItem } from '../../sync/stampedItem';
import stonesStand from '../../units/stoneSetting';

/** Settings that mean something only together, so all come from the file or none does. */
const TOGETHER = [
  ['weightUnit', 'inStones'],
  ['goalWeightKg', 'goalSetOn', 'goalStartKg'],
];

/** The fields that are compared and taken as one, each set once. */
export function inGroups(names: string[]): string[][] {
  const groups = names.map(
    name => TOGETHER.find(group => group.includes(name)) ?? [name],
  );
  return [...new Set(groups)];
}

/** A field of a group that is not stored counts as its default. */
export function valueIn({ fields }: StampedItem, name: string): unknown {
  const value = fields.get(name)?.value;
  return value === undefined && TOGETHER.flat().includes(name)
    ? (DEFAULT_OPTIONS as Record<string, unknown>)[name]
    : value;
}

/** Stones that have lapsed would count again once an import stamped them anew. */
export function withoutLapsedStones(record: Version): Version {
  return record.inStones && !stonesStand(record)
    ? { ...record, inStones: false }
    : record;
}
