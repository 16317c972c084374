import assert from 'node:assert/strict';

/**
 * The promise, stated without any of the app's stamps or merging: what the app confirmed is never
 * lost or doubled, except to a later edit of the same thing.
 *
 * An edit is { serial, value (null for a deletion), device, at (true time), saw (the value that it
 * replaced), confirmed, clockKnown }. One that failed or was cut off may or may not have happened.
 */

/** A device learns the server's time only to within half the request timeout, so two can be this far apart. */
const CLOCK_DOUBT_MS = 16_000;

function follows(later, earlier, edits) {
  if (later.serial <= earlier.serial) return false;
  if (later.device === earlier.device || later.saw === earlier.serial)
    return true;
  const seen = edits.find(({ serial }) => serial === later.saw);
  return Boolean(seen) && follows(seen, earlier, edits);
}

/** `timed` says that no edit of the record came from a clock that was changed since its last sync. */
export function checkOutcome(name, edits, outcome, timed) {
  const confirmed = edits.filter(edit => edit.confirmed);
  const isLater = (a, b) =>
    follows(a, b, edits) || (timed && a.at - b.at > CLOCK_DOUBT_MS);
  const allowed = edits
    .filter(edit => !confirmed.some(other => isLater(other, edit)))
    .map(({ value }) => value);
  if (confirmed.length === 0) allowed.push(null);
  assert.ok(
    allowed.includes(outcome),
    `Lost: ${name} ended as ${outcome}, not one of ${JSON.stringify(allowed)}`,
  );

  const values = [null, ...edits.map(({ value }) => value)];
  edits.forEach(({ saw }) =>
    assert.ok(values.includes(saw), `Leaked: ${name} showed ${saw}`),
  );
}

export function checkFeedback(sent, stored) {
  assert.equal(
    new Set(stored).size,
    stored.length,
    `Doubled: feedback ${stored}`,
  );
  sent.forEach(({ serial, confirmed }) =>
    assert.ok(
      !confirmed || stored.includes(serial),
      `Lost: feedback ${serial}`,
    ),
  );
  stored.forEach(serial =>
    assert.ok(
      sent.some(one => one.serial === serial),
      `Leaked: feedback ${serial}`,
    ),
  );
}
