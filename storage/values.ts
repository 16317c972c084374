import type { z } from 'zod';
import { DAMAGED_COPY } from './keys';
import type { KeyValue } from './keyValue';

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Copies an unreadable value to a key of its own, so that nothing overwrites it. */
export async function keepDamagedCopy(
  store: KeyValue,
  key: string,
  text: string,
): Promise<void> {
  const prefix = key + DAMAGED_COPY;
  const copies = (await store.keys()).filter(other => other.startsWith(prefix));
  await store.write([[prefix + copies.length, text]]);
}

export function isDamagedCopy(key: string): boolean {
  return key.includes(DAMAGED_COPY);
}

/** Reads one small value. An unreadable one is set aside and counts as absent. */
export async function readValue<Value>(
  store: KeyValue,
  key: string,
  schema: z.ZodType<Value>,
  beforeSettingAside?: () => Promise<void>,
): Promise<Value | undefined> {
  const [text = null] = await store.read([key]);
  if (text === null) return undefined;
  const { data, success } = schema.safeParse(parseJson(text));
  if (!success) {
    await beforeSettingAside?.();
    await keepDamagedCopy(store, key, text);
    await store.remove([key]);
  }
  return data;
}

export function writeValue(
  store: KeyValue,
  key: string,
  value: unknown,
): Promise<void> {
  return store.write([[key, JSON.stringify(value)]]);
}
