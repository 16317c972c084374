import type { DrinkKey } from '../../../models/drinks';
import type { RecordType, Version } from '../../../models/records';
import { DEFAULT_OPTIONS, type Settings } from '../../../models/settings';
import type { AnyPatch } from '../../sync/patch';
import { shiftDate } from '../../time/calendar';
import { defaultSizes } from '../../water/sizes';
import { goalOn } from '../../water/waterGoal';

/** What the app shows for a part that is not stored. Undo returns to it, where deleting the part would not do. */
export const UNSTORED_PART: Partial<
  Record<RecordType, (stored: Version, key: string) => AnyPatch | undefined>
> = {
  drinkIcon: ({ id }, key) =>
    defaultSizes(id as DrinkKey, 'ml').find(size => size.id === key),
  settings(stored, until) {
    const settings = { ...DEFAULT_OPTIONS, ...stored } as unknown as Settings;
    return {
      goalMl: goalOn(settings, shiftDate(until, -1)),
      nextGoalMl: goalOn(settings, until),
    };
  },
};

/** An unstored part gets only the fields that the file's has, or one would outlast the import. */
export function overUnstored(
  patch: AnyPatch,
  shown: AnyPatch | undefined,
): AnyPatch {
  if (!shown) return patch;
  const fields = Object.entries(shown).filter(
    ([name]) => patch.deleted ?? name in patch,
  );
  return { ...patch, generated: Object.fromEntries(fields) };
}
