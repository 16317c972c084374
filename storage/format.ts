import { FORMAT_KEY } from './keys';
import type { KeyValue } from './keyValue';

/** The version of everything that the app stores on a device. */
export const DEVICE_FORMAT = 1;

/** Marks empty storage with this version, and refuses a later version's without touching it. */
export async function checkFormat(store: KeyValue): Promise<void> {
  const [stored = null] = await store.read([FORMAT_KEY]);
  if (stored === null) await store.write([[FORMAT_KEY, String(DEVICE_FORMAT)]]);
  else if (Number(stored) > DEVICE_FORMAT) {
    throw new Error(
      'Your entries were saved by a newer version of Meal Reminder. Update the app to open them. Nothing was changed.',
    );
  }
}
