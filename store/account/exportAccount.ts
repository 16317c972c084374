import { EXPORT_FORMAT } from '../../core/data/importing/account/readAccountFile';
import { byText, joined } from '../../core/data/lists';
import { toStamp } from '../../core/data/sync/stamps';
import type { Entry } from '../../core/models/entries';
import { faultError } from '../../core/models/faults';
import { isLive } from '../../core/models/fields';
import { RECORD_TYPES, type Version } from '../../core/models/records';
import { preferencesSchema } from '../../core/models/settings';
import { scanShards } from '../records/loading';
import { selectAccountKey, selectUser } from './selectors';
import { selectSettings } from '../settings/selectors';
import { createPaces } from '../sync/pace';
import pull from '../sync/pull';
import { openLink } from '../sync/round';
import { selectAwaitsHistory } from '../sync/selectors';
import { readUnknown } from '../sync/unknownTypes';
import type { Command } from '../types';

const NO_LISTENER = { serverTime: () => undefined, received: () => undefined };

/** A drink's id says nothing of its time. Every other dated record's id is its date. */
const inOrder = byText(({ at, id }: Version) => String(at ?? id));

/**
 * Hands over the whole account as JSON, unsent changes included. Resolves to whether the server
 * added its part: what other devices sent lately, and the feedback that has left this device.
 */
export default function exportAccount(): Command<Promise<boolean>> {
  return async (dispatch, getState, { clock, files, appVersion }) => {
    const accountKey = selectAccountKey(getState());
    const link = dispatch(openLink(createPaces(clock)));
    // A second fetch of the history would only share the link with the first.
    const pulled =
      !selectAwaitsHistory(getState()) &&
      (await pull(link, NO_LISTENER).then(
        () => true,
        () => false,
      ));

    const stored: Entry[][] = [];
    await dispatch(
      scanShards(undefined, shards => stored.push(...Object.values(shards))),
    );
    const entries = joined(stored);
    const unknown = await readUnknown(link.storage);
    const types = new Set([
      ...RECORD_TYPES,
      ...unknown.map(({ type }) => type),
    ]);
    const all = [...entries, ...unknown];
    const records: Record<string, Version[]> = {};
    for (const type of types) {
      records[type] = all
        .filter(entry => entry.type === type && isLive(entry.record))
        .map(({ record }) => record as Version)
        .sort(inOrder);
      await clock.yieldToScreen();
    }

    // Asked after the scan, so that a message on its way is in one list or the other.
    const sent = pulled
      ? await link.call('listFeedback').catch(() => undefined)
      : undefined;
    const messages = [
      ...entries.flatMap(entry =>
        entry.type === 'feedback' ? [entry.record] : [],
      ),
      ...(sent?.feedback ?? []),
    ];

    const state = getState();
    const everything = {
      format: EXPORT_FORMAT,
      exportedAt: toStamp(clock.now()),
      appVersion,
      complete: Boolean(sent),
      user: {
        ...selectUser(state),
        ...preferencesSchema.parse(selectSettings(state)),
      },
      records,
      feedback: [...new Map(messages.map(one => [one.id, one])).values()],
    };
    const text = JSON.stringify(everything, null, 2);
    await clock.yieldToScreen();
    if (selectAccountKey(getState()) !== accountKey)
      throw faultError('signedOut');
    await files.share({
      name: `meal-reminder-${state.device.today}.json`,
      type: 'application/json',
      text,
    });
    return everything.complete;
  };
}
