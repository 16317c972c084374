import {
  DEFAULT_CHOICES,
  deviceChoicesSchema,
  type DeviceChoices,
} from '../core/models/deviceChoices';
import { DEVICE_CHOICES_KEY } from './keys';
import type { KeyValue } from './keyValue';
import { readValue, writeValue } from './values';

export async function readDeviceChoices(
  store: KeyValue,
): Promise<DeviceChoices> {
  return (
    (await readValue(store, DEVICE_CHOICES_KEY, deviceChoicesSchema)) ??
    DEFAULT_CHOICES
  );
}

export function changeDeviceChoices(
  store: KeyValue,
  changes: Partial<DeviceChoices>,
): Promise<void> {
  return store.exclusive(async () =>
    writeValue(store, DEVICE_CHOICES_KEY, {
      ...(await readDeviceChoices(store)),
      ...changes,
    }),
  );
}
