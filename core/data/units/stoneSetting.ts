import type { Version } from '../../models/records';
import { toItem } from '../sync/stampedItem';
import { NEVER } from '../sync/stamps';

/** A release that knows no stones sets `weightUnit` alone, and that later choice stands. */
export default function stonesStand(settings: Version): boolean {
  if (!settings.inStones || settings.weightUnit !== 'lb') return false;
  const { fields } = toItem('settings', settings);
  const stampOf = (field: string): string => fields.get(field)?.stamp ?? NEVER;
  return stampOf('inStones') >= stampOf('weightUnit');
}
