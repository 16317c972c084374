import { applyEdit } from '../../core/data/sync/edits';
import { readyToSend, receive } from '../../core/data/sync/reconcile';

const DATE = '2026-03-02';
const AT = Date.parse(`${DATE}T07:00:00Z`);
const stamp = ms => new Date(AT + ms).toISOString();
const edited = (entry, changes, ms) =>
  applyEdit(
    entry,
    { type: 'weighIn', id: DATE, change: () => changes },
    AT + ms,
  );
const logged = (weightKg, ms) =>
  edited(undefined, { weightKg, note: '', createdAt: stamp(ms) }, ms).after;

test.each([
  ['never left', logged(90, 0)],
  ['got no reply', readyToSend(logged(90, 0), AT)],
])('a weigh-in that %s was not seen, whatever `basedOn` says', (_, mine) => {
  const theirs = { ...logged(91, 5000).record, basedOn: stamp(0) };
  const entry = receive(mine, { type: 'weighIn', record: theirs });
  expect(entry.lost).toMatchObject({ weightKg: 90 });
});

test('a weigh-in that arrived beneath an unsent one was not seen by the next edit', () => {
  const arrived = { type: 'weighIn', record: logged(90, 0).record };
  const theirs = receive(readyToSend(logged(90, 0), AT), arrived);
  const hiding = receive(logged(91, 5000), arrived);
  const deleted = edited(hiding, null, 6000).after;
  const again = { weightKg: 92, note: '', createdAt: stamp(7000) };
  const { record } = edited(deleted, again, 7000).after;
  expect(receive(theirs, { type: 'weighIn', record }).lost).toMatchObject({
    weightKg: 90,
  });
});
