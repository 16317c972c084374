import type { TFunction } from 'i18next';
import type { Tally } from '../../core/data/importing/account/accountPlan';
import type { SwitchedOff } from '../../core/data/importing/account/schedulePlan';
import type { EditReceipt } from '../../core/data/sync/edits';
import LIMITS from '../../core/models/limits';
import type { Version } from '../../core/models/records';
import type {
  AccountChanges,
  AccountPreview,
} from '../../store/importing/account';
import type { Describe } from './useImportFlow';

const STANDINGS = ['fresh', 'identical', 'different', 'deleted'] as const;

export function kindText({ type }: Tally, t: TFunction): string {
  return type === 'weighIn' || type === 'drinkLog' || type === 'schedule'
    ? t(`account.import.kinds.${type}`)
    : t(`sync.entries.${type}`);
}

/** "12 new · 3 identical" */
export function tallyText(tally: Tally, t: TFunction): string {
  return STANDINGS.filter(standing => tally[standing] > 0)
    .map(standing =>
      t(`account.import.standings.${standing}`, { count: tally[standing] }),
    )
    .join(' · ');
}

export function switchedOffTexts(list: SwitchedOff[], t: TFunction): string[] {
  const max = LIMITS.freeEnabledSchedules;
  return list.map(({ name, reason }) =>
    t(`account.import.switchedOff.${reason}`, { name, max }),
  );
}

/** What the file lacks, and what is left out of it. */
export function fileWarnings(
  { complete, invalid, ofLaterTypes }: AccountPreview,
  t: TFunction,
): string[] {
  return [
    !complete && t('account.import.incomplete'),
    ofLaterTypes > 0 && t('account.import.laterTypes', { count: ofLaterTypes }),
    invalid.length > 0 &&
      t('account.import.invalid', { count: invalid.length }),
    invalid.some(({ type }) => type === 'mealTemplate') &&
      t('account.import.invalidMeal'),
  ].filter(warning => warning !== false);
}

/** A schedule's meal counts as its schedule, as in the preview. */
function entryOf({ before, after }: EditReceipt): string {
  if (after.type !== 'mealTemplate') return `${after.type}/${after.record.id}`;
  const meal: Version = { ...before?.record, ...after.record };
  return `schedule/${String(meal.scheduleId ?? meal.deletedWith)}`;
}

export function describeAccount({
  records,
  schedules,
}: AccountChanges): Describe {
  const { switchedOff, saves } = schedules;
  return ({ edits, failure, changedMeanwhile }, undoing, t) => {
    const work = undoing ? 'undone' : 'imported';
    const notices = undoing || failure ? [] : switchedOffTexts(switchedOff, t);
    if (changedMeanwhile > 0)
      notices.push(
        t('account.import.changedMeanwhile', { count: changedMeanwhile }),
      );
    // What was saved only to keep earlier days as they were is no entry of the file.
    const planned = new Set([
      ...records.map(({ type, record }) => `${type}/${record.id}`),
      ...saves.map(({ after }) => `schedule/${after.id}`),
    ]);
    const count = new Set(edits.map(entryOf).filter(one => planned.has(one)))
      .size;
    return {
      summary: failure
        ? t(`account.import.${work}.partly`)
        : t(`account.import.${work}.all`, { count }),
      notice: notices.join('\n'),
    };
  };
}
