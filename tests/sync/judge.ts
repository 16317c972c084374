import assert from 'node:assert/strict';
import { checkFeedback, checkOutcome } from './promise';

const nameOf = ({ type, record }) => `${type}/${record.id}`;
const sorted = entries =>
  entries.toSorted((a, b) => nameOf(a).localeCompare(nameOf(b)));

/** Checks the promise for one account, once every phone has synced. */
export default async function judge(server, { token, user }, phones, edits) {
  const { records } = (await server.call('GET', '/sync', { token })).body;
  phones.forEach(({ disk }, device) => {
    const entries = [...disk]
      .filter(([key]) => key.includes(`${user.id}/shard/`))
      .flatMap(([, text]) => JSON.parse(text));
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

  const made = edits.filter(edit => edit.target);
  records.forEach(stored =>
    assert.ok(
      made.some(
        ({ target }) => nameOf(stored) === `${target.type}/${target.id}`,
      ),
      `Leaked: ${nameOf(stored)}`,
    ),
  );
  for (const target of new Map(
    made.map(edit => [
      `${edit.target.type}/${edit.target.id}/${edit.target.partId}`,
      edit.target,
    ]),
  ).values()) {
    const { type, id, partId } = target;
    const ofRecord = made.filter(
      edit => edit.target.type === type && edit.target.id === id,
    );
    checkOutcome(
      `${type}/${id} ${partId ?? ''}`,
      ofRecord.filter(edit => edit.target.partId === partId),
      target.read(
        records.find(stored => nameOf(stored) === `${type}/${id}`)?.record,
      ),
      ofRecord.every(edit => edit.clockKnown),
    );
  }
  const { feedback } = (await server.call('GET', '/feedback', { token })).body;
  checkFeedback(
    edits.filter(edit => edit.feedback),
    feedback.map(({ message }) => Number(message)),
  );
}
