import assert from 'node:assert/strict';
import { choose } from './person';
import { DAYS } from './seeds';
import SUBJECTS from './subjects';
import * as things from './things';

const NEWER_FIELDS = ['fieldStamps', 'replaced', 'nextGoalMl'];
const LISTS = { drinkIcon: 'sizes', dayPlan: 'meals' };
const PARTS = { drinkIcon: things.size, dayPlan: things.meal };

/** A record with only the fields that 1.0.0 knows. */
function asKnown(record) {
  const known = JSON.parse(
    JSON.stringify(record, (field, value) =>
      NEWER_FIELDS.includes(field) ? undefined : value,
    ),
  );
  known.earlierWaterGoals &&= known.earlierWaterGoals.map(
    ({ until, goalMl }) => ({ until, goalMl }),
  );
  return known;
}

/** A program that follows 1.0.0's API: it changes its own copy of a record, and writes that whole. */
export default function createOldClient(server, { token }, time, journal) {
  let copy = [];
  let pulledAt;
  const heldFor = ({ type, id }) =>
    copy.find(held => held.type === type && held.record.id === id);
  const recordOf = thing => heldFor(thing)?.record;
  const note = fields =>
    journal.note({
      account: 0,
      device: 'old client',
      clockKnown: true,
      confirmed: true,
      ...fields,
    });

  function rewritten(thing, sets) {
    const record = recordOf(thing);
    const updatedAt = new Date(
      Math.max(time.now, Date.parse(record.updatedAt) + 1),
    ).toISOString();
    const { id, date } = record;
    if (thing.part === 'start')
      return { ...record, ...sets, updatedAt, startUpdatedAt: updatedAt };
    if (!thing.part)
      return sets
        ? { ...record, ...sets, updatedAt, basedOn: record.updatedAt }
        : { id, date, updatedAt, deletedAt: updatedAt };
    const part = sets
      ? { ...thing.find(record), ...sets, updatedAt }
      : { id: thing.part, updatedAt, deletedAt: updatedAt };
    if (sets?.time) part.edited = true;
    part.snoozedUntil ??= undefined;
    const list = LISTS[thing.type];
    const others = record[list].filter(other => other.id !== thing.part);
    return { ...record, updatedAt, [list]: [...others, part] };
  }

  /** The rest of the record goes along: its other parts at their own times, and the water goal at this one. */
  function noteCarried(edited, record) {
    if (edited.type === 'settings')
      DAYS.map(things.waterGoal).forEach(thing =>
        note({ thing, sets: { goalMl: record.waterGoalMl }, perhaps: true }),
      );
    [0, 1]
      .flatMap(slot => PARTS[edited.type]?.(slot) ?? [])
      .filter(thing => thing.id === edited.id)
      .filter(thing => thing.name !== edited.name && thing.read(record))
      .forEach(thing =>
        note({
          thing,
          sets: thing.read(record),
          perhaps: true,
          at: pulledAt,
          device: undefined,
        }),
      );
  }

  return {
    async pull() {
      const { records } = (await server.call('GET', '/sync', { token })).body;
      copy = records.map(held => ({ ...held, record: asKnown(held.record) }));
      pulledAt = time.now;
    },
    async edit({ topic, slot, choice }) {
      if (topic === 'feedback' || topic === 'waterGoal') return;
      const thing = SUBJECTS[topic].thingAt(slot);
      const shown = recordOf(thing) && thing.find(recordOf(thing));
      if (!shown) return;
      const deeds = SUBJECTS[topic].deeds({
        thing,
        slot,
        recordOf,
        currentOf: recordOf,
        shown,
        current: shown,
        serial: journal.edits.length,
        clockMs: time.now,
      });
      const deed = choose(
        deeds.filter(one => one?.effects?.length === 1),
        choice,
      );
      if (!deed) return;
      const [{ sets }] = deed.effects;
      const saw = thing.read(recordOf(thing));
      const record = rewritten(thing, sets);
      const { status, body } = await server.call(
        'PUT',
        `/records/${thing.type}/${thing.id}`,
        { token, body: record },
      );
      assert.equal(status, 200, `Refused: ${JSON.stringify(body)}`);
      heldFor(thing).record = record;
      const written =
        thing.part && thing.part !== 'start'
          ? record[LISTS[thing.type]].at(-1)
          : record;
      const carried = Object.entries(thing.read(record) ?? {}).filter(
        ([field]) => written[field] !== undefined,
      );
      note({
        thing,
        saw,
        knew: saw,
        sets: sets && Object.fromEntries(carried),
      });
      noteCarried(thing, record);
    },
  };
}
