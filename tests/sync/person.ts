import assert from 'node:assert/strict';
import { shardOf } from '../../core/data/sync/shards';
import { ChangedSince } from '../../core/data/sync/undo';
import { queueFeedback, undoEdits } from '../../store/records/commands';
import { loadShards } from '../../store/records/loading';
import { selectShards } from '../../store/records/selectors';
import SUBJECTS from './subjects';
import * as things from './things';

const ignore = () => undefined;
const PAST_SHARDS = [0, 1]
  .flatMap(slot => [things.weighIn(slot), things.drink(slot)])
  .map(shardOf);

const entryIn = (shards, thing) =>
  shards[shardOf(thing)]?.find(
    ({ type, record }) => type === thing.type && record.id === thing.id,
  );

/** The deed that a history's number picks, if the thing allows any. */
export function choose(deeds, choice) {
  const possible = deeds.filter(Boolean);
  return possible[choice % possible.length];
}

/** Uses the app on one phone, and notes what was meant and seen. */
export default function createPerson(phone, { journal, note, rest }) {
  const { screen, app } = phone;
  const { dispatch } = app.store;
  const look = () => app.select(selectShards);
  const recordsOf = edits =>
    JSON.stringify(edits.map(({ thing }) => entryIn(look(), thing)?.record));

  async function opened({ topic, slot }) {
    dispatch(loadShards(PAST_SHARDS)).catch(ignore);
    await rest();
    const loaded = PAST_SHARDS.every(name => name in look());
    return loaded && phone.app === app && { topic, slot, shards: look() };
  }

  async function save({ topic, slot, shards }, choice) {
    const thing = SUBJECTS[topic].thingAt(slot);
    const recordOf = one => entryIn(shards, one)?.record;
    const currentOf = one => entryIn(look(), one)?.record;
    const deed = choose(
      SUBJECTS[topic].deeds({
        thing,
        slot,
        recordOf,
        currentOf,
        shown: thing.find(recordOf(thing)),
        current: thing.find(currentOf(thing)),
        serial: journal.edits.length,
        clockMs: phone.clock.now(),
      }),
      choice,
    );
    Object.assign(screen, { form: undefined, toast: undefined });
    if (!deed) return;
    const edits = deed.effects.map(effect => {
      const entry = entryIn(look(), effect.thing);
      const saw = effect.thing.read(entry?.record);
      // A new entry asks before it replaces what its date holds.
      const knew =
        (effect.thing === thing && thing.read(recordOf(thing))) || saw;
      return note({ saw, knew, offered: entry?.lost, ...effect });
    });
    const { contacts } = phone;
    phone.comingIds.splice(0, Infinity, ...[deed.newId ?? []].flat());
    dispatch(deed.command).then(receipts => {
      edits.forEach(edit => Object.assign(edit, { confirmed: true }));
      if (!deed.final)
        screen.toast = { edits, receipts, contacts, saved: recordsOf(edits) };
    }, ignore);
    await rest();
    phone.comingIds.splice(0);
  }

  function sendFeedback() {
    const edit = note({ feedback: true });
    const feedback = { category: 'idea', message: String(edit.serial) };
    dispatch(queueFeedback(feedback)).then(
      () => Object.assign(edit, { confirmed: true }),
      ignore,
    );
  }

  return {
    async edit(step) {
      if (step.topic === 'feedback') return sendFeedback();
      const view = await opened(step);
      return view && save(view, step.choice);
    },
    async openForm(step) {
      if (SUBJECTS[step.topic]?.form) screen.form = await opened(step);
    },
    async saveForm({ choice }) {
      const { form } = screen;
      if (form && (await opened(form))) await save(form, choice);
    },
    async undo() {
      if (!screen.toast) return;
      const { edits, receipts, contacts, saved } = screen.toast;
      Object.assign(screen, { form: undefined, toast: undefined });
      const untouched = recordsOf(edits) === saved;
      const undo = {
        serial: journal.edits.length,
        hadLeft: phone.contacts > contacts,
      };
      edits.forEach(edit => Object.assign(edit, { undo }));
      let refused = false;
      dispatch(undoEdits(receipts)).then(
        () => Object.assign(undo, { done: true }),
        error => {
          refused = error instanceof ChangedSince;
        },
      );
      await rest();
      if (!refused) return;
      assert.ok(
        !untouched,
        `Undo: refused, though ${edits[0].thing.name} had not changed`,
      );
      // A weigh-in that moved is stored in two places, of which one may have been taken back.
      if (edits.length === 1) edits[0].undo = undefined;
    },
  };
}
