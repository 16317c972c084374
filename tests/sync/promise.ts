import assert from 'node:assert/strict';
import { isDeepStrictEqual as same } from 'node:util';

/**
 * The promise, stated without any of the app's stamps or merging: a field that the app confirmed
 * is lost only to a later edit of that field, or to a deletion of its thing. journal.ts says what
 * an edit holds, and docs/sync.md lists what is tolerated.
 */

/** A device learns the server's time only to within half the request timeout, so two can be this far apart. */
const CLOCK_DOUBT_MS = 16_000;

/** Whether a thing is there counts as one more field. Every edit sets it. */
const withPresence = fields => ({ ...fields, present: Boolean(fields) });

const neverHappened = ({ undo }) => undo?.done && !undo.hadLeft;
const isCertain = edit => edit.confirmed && !edit.perhaps && !edit.undo;

/**
 * An edit that may have left its device cannot be unmade. Its Undo is an edit as of the same
 * moment, which puts back what was there before, or what another device had set meanwhile.
 */
function undosOf(edit, edits, past) {
  if (!edit.undo?.hadLeft) return [];
  const others = edits.filter(
    other =>
      other.device !== edit.device &&
      other.serial < edit.undo.serial &&
      !past.has(other),
  );
  const earlier = [edit.saw, ...others.map(({ sets }) => sets)];
  return earlier.map(fields => ({
    serial: edit.undo.serial - 0.5,
    device: edit.device,
    at: edit.at,
    takesBack: edit,
    sets:
      fields && edit.sets && edit.saw
        ? Object.fromEntries(
            Object.entries(fields).filter(([field]) => field in edit.sets),
          )
        : fields,
  }));
}

/** For each edit, those that its device had for certain: its own, and those whose values it showed. */
function pastsOf(edits, unedited) {
  const pasts = new Map();
  edits.forEach((edit, index) => {
    const earlier = edits.slice(0, index);
    const upTo = other => [other, ...pasts.get(other)];
    const past = earlier
      .filter(({ device }) => device !== undefined && device === edit.device)
      .filter(other => other.confirmed && !other.perhaps && !other.undo)
      .flatMap(upTo);
    if (edit.takesBack) past.push(...upTo(edit.takesBack));
    const seen = edit.saw === undefined ? {} : withPresence(edit.saw);
    Object.entries(seen).forEach(([field, value]) => {
      const shows = fields => same(withPresence(fields)[field], value);
      if (unedited.some(shows)) return;
      const [first = [], ...rest] = earlier
        .filter(({ sets }) => shows(sets))
        .map(upTo);
      past.push(...first.filter(one => rest.every(list => list.includes(one))));
    });
    pasts.set(edit, new Set(past));
  });
  return pasts;
}

/** `timed` says that no edit of the record came from a clock that was changed since its last sync. */
export function checkOutcome({ name, unedited }, made, outcome, timed) {
  const happened = made.filter(edit => !neverHappened(edit));
  const known = pastsOf(happened, unedited);
  const edits = [
    ...happened,
    ...happened.flatMap(edit => undosOf(edit, happened, known.get(edit))),
  ].sort((a, b) => a.serial - b.serial);
  const pasts = pastsOf(edits, unedited);
  const isLater = (a, b) =>
    pasts.get(a).has(b) || (timed && a.at - b.at > CLOCK_DOUBT_MS);
  // What a deletion beat is gone, also if an edit from an older copy then brings the thing back.
  const outlivesDeletions = edit =>
    edits.every(other => other.sets || isLater(edit, other));

  Object.entries(withPresence(outcome)).forEach(([field, value]) => {
    const valueOf = ({ sets }) => withPresence(sets)[field];
    const isSafe = edit => field === 'present' || outlivesDeletions(edit);
    const setters = edits.filter(edit => valueOf(edit) !== undefined);
    const binding = setters.filter(edit => isCertain(edit) && isSafe(edit));
    const allowed = setters
      .filter(edit => !(edit.undo?.done && isSafe(edit)))
      .filter(edit => !binding.some(other => isLater(other, edit)))
      .map(valueOf);
    if (binding.length === 0)
      allowed.push(...unedited.map(sets => valueOf({ sets })));
    assert.ok(
      allowed.some(one => same(one, value)),
      `${made.some(({ undo }) => undo) ? 'Lost or not undone' : 'Lost'}: ${name} ${field} ended as ${JSON.stringify(value)}, not one of ${JSON.stringify(allowed)}`,
    );
  });

  const entered = [...unedited, ...made.map(({ sets }) => sets)];
  made
    .flatMap(({ saw }) => Object.entries(saw ?? {}))
    .forEach(([field, value]) =>
      assert.ok(
        entered.some(fields => same(fields?.[field], value)),
        `Leaked: ${name} showed ${field} ${JSON.stringify(value)}`,
      ),
    );
}

/**
 * A weight or note that does not stand was replaced by someone who saw it, or its phone offered it
 * back. `offers` has what each phone offers at the end.
 */
export function checkNotices({ name }, edits, outcome, offers) {
  const owed = edits.filter(
    edit => isCertain(edit) && edit.device in offers && !edit.signedOutSince,
  );
  owed.forEach(({ serial, device, sets }) =>
    Object.entries(sets ?? {}).forEach(([field, value]) => {
      if (!value || outcome?.[field] === value) return;
      const later = edits.filter(edit => edit.serial > serial);
      const replacedKnowingly = later.some(
        edit =>
          !neverHappened(edit) &&
          (!edit.sets || field in edit.sets) &&
          edit.knew?.[field] === value,
      );
      const told = [
        offers[device],
        ...later
          .filter(edit => edit.device === device)
          .map(({ offered }) => offered),
      ].some(offer => offer?.[field] === value);
      assert.ok(
        replacedKnowingly || told,
        `Unannounced: phone ${device} lost ${field} ${value} of ${name}`,
      );
    }),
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
