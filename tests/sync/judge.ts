import assert from 'node:assert/strict';
import {
  scheduleFormOf,
  scheduleFormSchema,
} from '../../core/data/meals/mealForms';
import { wholeIn } from './editorDeeds';
import { checkFeedback, checkNotices, checkOutcome } from './promise';
import { seedOf, START_MS } from './seeds';
import { THINGS } from './things';

const nameOf = ({ type, record }) => `${type}/${record.id}`;
const sorted = entries =>
  entries.toSorted((a, b) => nameOf(a).localeCompare(nameOf(b)));

const describeEdit = ({ thing, at, ...edit }) =>
  `${(at - START_MS) / 1000} s ${thing.part} ${JSON.stringify(edit)}`;

/** Every meal has what its schedule's type needs, and the editor would save the whole as it stands. */
function checkSchedule({ schedule, templates }) {
  const place = schedule.type === 'hourly' ? 'offsetMin' : 'time';
  assert.ok(
    templates.every(meal => meal[place] !== null) &&
      scheduleFormSchema.safeParse(scheduleFormOf(schedule, templates)).success,
    `Invalid: ${JSON.stringify({ schedule, templates })}`,
  );
}

/** Checks the promise for one account, once every phone has synced. */
export default async function judge(server, { token, user }, phones, edits) {
  const { records } = (await server.call('GET', '/sync', { token })).body;
  const held = phones.map(phone => phone.entriesOf(user));
  held.forEach((entries, device) => {
    assert.deepEqual(
      entries.filter(({ unsent }) => unsent),
      [],
      `Stuck: phone ${device} has unsent changes`,
    );
    assert.deepEqual(
      sorted(entries).map(({ type, record }) => ({ type, record })),
      sorted(records),
      `Disagreement: phone ${device} and the server`,
    );
  });

  const made = edits.filter(edit => edit.thing);
  const isOf =
    ({ type, id }) =>
    entry =>
      nameOf(entry) === `${type}/${id}`;
  const editedSchedules = made.some(({ thing }) =>
    ['schedule', 'mealTemplate'].includes(thing.type),
  );
  records.forEach(stored =>
    assert.ok(
      (stored.type === 'pastSchedules' && editedSchedules) ||
        made.some(({ thing }) => isOf(thing)(stored)) ||
        seedOf(stored.type, stored.record.id),
      `Leaked: ${nameOf(stored)}`,
    ),
  );
  THINGS.forEach(thing => {
    const ofRecord = made.filter(
      edit => edit.thing.type === thing.type && edit.thing.id === thing.id,
    );
    const ofThing = ofRecord.filter(edit => edit.thing.name === thing.name);
    const record = records.find(isOf(thing))?.record;
    try {
      const timed = ofRecord.every(edit => edit.clockKnown);
      checkOutcome(thing, ofThing, thing.read(record), timed);
      if (thing.type !== 'weighIn') return;
      const offers = held.map(entries => entries.find(isOf(thing))?.lost);
      checkNotices(thing, ofThing, thing.read(record), offers);
    } catch (error) {
      const lines = [...ofRecord.map(describeEdit), JSON.stringify(record)];
      throw new Error([error.message, ...lines].join('\n'));
    }
  });
  const whole = wholeIn(thing => records.find(isOf(thing)).record);
  if (whole) checkSchedule(whole);
  const { feedback } = (await server.call('GET', '/feedback', { token })).body;
  checkFeedback(
    edits.filter(edit => edit.feedback),
    feedback.map(({ message }) => Number(message)),
  );
}
