import { TOKEN_KEY } from './keys';
import type { KeyValue } from './keyValue';

/** One secret value. A read may fail while the phone is locked. */
export type Vault = {
  read: () => Promise<string | null>;
  write: (value: string) => Promise<void>;
  remove: () => Promise<void>;
};

/** A vault in ordinary storage, for a browser, which has no keychain. */
export function vaultIn(store: KeyValue): Vault {
  return {
    read: async () => (await store.read([TOKEN_KEY]))[0] ?? null,
    write: value => store.write([[TOKEN_KEY, value]]),
    remove: () => store.remove([TOKEN_KEY]),
  };
}

/** The token is kept with its account's key, so it can never be sent for another account. */
export function saveToken(
  vault: Vault,
  accountKey: string,
  token: string,
): Promise<void> {
  return vault.write(`${accountKey} ${token}`);
}

export async function readToken(
  vault: Vault,
  accountKey: string,
): Promise<string | undefined> {
  const [owner, token] = (await vault.read())?.split(' ') ?? [];
  return owner === accountKey ? token : undefined;
}
