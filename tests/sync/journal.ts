/**
 * What people did and saw in one history, in order. An edit has:
 *
 * - `thing` and `sets`: the fields that it sets, or null for a deletion
 * - `account`, `device`, `at` (the true time) and `clockKnown`
 * - `saw`: the thing on that device just before, and `knew`: on the person's screen
 * - `offered`: the lost weigh-in that the device was offering back
 * - `confirmed`. One that failed or was cut off may or may not have happened, as may one with `perhaps`
 * - `undo`, once that was tapped: { serial, done, hadLeft }. `done` is undefined if it was cut off
 */
export default function createJournal(time) {
  const edits = [];
  return {
    edits,
    note(fields) {
      const edit = { serial: edits.length, at: time.now, ...fields };
      edits.push(edit);
      return edit;
    },
    /** Signing out forgets which values were the phone's own, but not the `offers` that it has made. */
    signedOut(device, account, offers) {
      const isOffered = ({ thing, sets }) =>
        offers.some(
          offer =>
            offer.id === thing?.id &&
            Object.entries(sets ?? {}).every(
              ([field, value]) => offer[field] === value,
            ),
        );
      edits
        .filter(edit => edit.device === device && edit.account === account)
        .filter(edit => !isOffered(edit))
        .forEach(edit => Object.assign(edit, { signedOutSince: true }));
    },
  };
}
