import { deviceSecretSchema } from '../core/models/account';
import { deviceSecretKey } from './keys';
import type { KeyValue } from './keyValue';

/**
 * What a server knows this device by, made at first use. It opens no account, so it outlasts a
 * sign-out. Each server gets its own, so that one cannot pass for this device at another.
 */
export default async function readDeviceSecret(
  store: KeyValue,
  server: string,
  newId: () => string,
): Promise<string> {
  const key = deviceSecretKey(server);
  async function readKept(): Promise<string | undefined> {
    const [kept] = await store.read([key]);
    return deviceSecretSchema.safeParse(kept).data;
  }
  // Calls made at once must agree on it, or the server could come to know one that is not kept.
  async function makeOnce(): Promise<string> {
    const secret = (await readKept()) ?? newId();
    await store.write([[key, secret]]);
    return secret;
  }
  return (await readKept()) ?? store.exclusive(makeOnce);
}
