import { editRecords } from '../../store/records/commands';
import { loadWeighIns } from '../../store/records/loading';
import { createDevice } from '../support/localDevice';

const opened = [];

afterEach(() => opened.splice(0).forEach(device => device.close()));

export function newPhone(world, options = {}) {
  const device = createDevice(world, options);
  opened.push(device);
  return device;
}

/** Logs a weight on a date, or deletes that date's with null. */
export function weigh(weightKg, date = '2026-03-02') {
  const change = (current, stamp) =>
    weightKg && {
      date,
      weightKg,
      note: '',
      createdAt: current?.createdAt ?? stamp,
    };
  return editRecords([{ type: 'weighIn', id: date, change }]);
}

export function drink(id, date = '2026-03-02') {
  const change = () => ({
    date,
    at: `${date}T06:00:00.000Z`,
    iconId: 'tea',
    volumeMl: 250,
  });
  return editRecords([{ type: 'drinkLog', id, date, change }]);
}

/** The weights that a phone shows, oldest first. */
export async function weightsOn(device) {
  await device.run(loadWeighIns());
  return Object.values(device.select(({ records }) => records.shards))
    .flat()
    .filter(({ record }) => record.weightKg)
    .sort((a, b) => a.record.id.localeCompare(b.record.id))
    .map(({ record }) => record.weightKg);
}
