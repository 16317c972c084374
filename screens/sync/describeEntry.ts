import { addressOf } from '../../core/data/sync/shards';
import type { Entry } from '../../core/models/entries';
import type { Formats } from '../../utils/formats';

const NAMES: Record<Entry['type'], string> = {
  settings: 'Settings',
  weighIn: 'Weigh-in',
  drinkIcon: 'Drink sizes',
  drinkLog: 'Drink',
  schedule: 'Schedule',
  mealTemplate: 'Scheduled meal',
  dayPlan: 'Meals',
  feedback: 'Feedback',
};

function contentOf({ record }: Entry, formats: Formats): string | undefined {
  if ('deletedAt' in record) return 'deleted';
  if ('weightKg' in record) return formats.weight(record.weightKg);
  if ('volumeMl' in record) return formats.volume(record.volumeMl);
  if ('sizes' in record) return record.id;
  if ('name' in record) return record.name;
  return 'label' in record ? record.label : undefined;
}

/** "Weigh-in, 2 Mar, 82.4 kg" */
export default function describeEntry(entry: Entry, formats: Formats): string {
  const { date } = addressOf(entry);
  return [
    NAMES[entry.type],
    date && formats.day(date),
    contentOf(entry, formats),
  ]
    .filter(Boolean)
    .join(', ');
}
