import type { TFunction } from 'i18next';
import { readableRecord } from '../../core/data/sync/readable';
import { addressOf } from '../../core/data/sync/shards';
import type { Entry } from '../../core/models/entries';
import { isLive } from '../../core/models/fields';
import type { LiveRecord, RecordType } from '../../core/models/records';
import type { Formats } from '../../utils/formats';

const CONTENTS: {
  [Type in RecordType]: (
    record: LiveRecord<Type>,
    formats: Formats,
    t: TFunction,
  ) => string;
} = {
  settings: ({ weightUnit, volumeUnit, waterGoalMl }, formats) =>
    `${formats.inStones ? 'st' : weightUnit}, ${volumeUnit}, ${formats.volume(waterGoalMl)}`,
  weighIn: ({ weightKg }, formats) => formats.weight(weightKg),
  drinkLog: ({ volumeMl }, formats) => formats.volume(volumeMl),
  drinkIcon: ({ id }, _formats, t) => t(`water.drinks.${id}`),
  schedule: ({ name }) => name,
  mealTemplate: ({ label }) => label,
  pastSchedules: ({ schedules }) =>
    schedules
      .filter(isLive)
      .map(({ was }) => was.name)
      .join(', '),
  dayPlan: ({ meals }) =>
    meals
      .filter(isLive)
      .map(({ label }) => label)
      .join(', '),
};

const EXCERPT_LENGTH = 80;

function shortened(message: string): string {
  const letters = [...message.replace(/\s+/g, ' ')];
  const excerpt = letters.slice(0, EXCERPT_LENGTH).join('');
  return letters.length > EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

function contentOf(
  entry: Entry,
  formats: Formats,
  t: TFunction,
): string | undefined {
  if (entry.type === 'feedback') return shortened(entry.record.message);
  const record = readableRecord(entry);
  if (!record) return undefined;
  return isLive(record)
    ? CONTENTS[entry.type](record as never, formats, t)
    : t('sync.deleted');
}

/** "Weigh-in, 2 Mar, 82.4 kg" */
export default function describeEntry(
  entry: Entry,
  formats: Formats,
  t: TFunction,
): string {
  const { date } = addressOf(entry);
  return [
    t(`sync.entries.${entry.type}`),
    date && formats.day(date),
    contentOf(entry, formats, t),
  ]
    .filter(Boolean)
    .join(', ');
}
