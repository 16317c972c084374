import { FORMAT_KEY, isProgressKey } from './keys';
import type { KeyValue } from './keyValue';
import { progressSchema, withoutCursor } from './progress';
import { readValue, writeValue } from './values';
import { faultError } from '../core/models/faults';

/** Format 1 left out what its release could not read, so every account fetches all anew. */
async function dropCursors(store: KeyValue): Promise<void> {
  for (const key of (await store.keys()).filter(isProgressKey)) {
    const progress = await readValue(store, key, progressSchema);
    if (progress) await writeValue(store, key, withoutCursor(progress));
  }
}

/** The first leads from format 1 to 2. One that is cut off runs again, so each must bear repeating. */
const MIGRATIONS = [dropCursors];

/** The version of everything that the app stores on a device. */
export const DEVICE_FORMAT = MIGRATIONS.length + 1;

/** Brings storage to this version, and refuses a later version's without touching it. */
export async function checkFormat(store: KeyValue): Promise<void> {
  const [stored = null] = await store.read([FORMAT_KEY]);
  // Without a readable number, the data may be of any format.
  const format = Math.max(1, Number(stored) || 1);
  if (format > DEVICE_FORMAT) {
    throw faultError('storedByNewerVersion');
  }
  for (const [index, migrate] of MIGRATIONS.slice(format - 1).entries()) {
    await migrate(store);
    await writeValue(store, FORMAT_KEY, format + index + 1);
  }
}
