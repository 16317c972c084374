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

/** A token is kept with its account's key, so it can never be sent for another account. */
export type HeldToken = {
  accountKey: string;
  token: string;
  /** Its session is over on this device. It serves only to tell the server so, and to hear of a deletion. */
  former: boolean;
};

/** Some keychains take only 2 KB. */
const MOST_TOKENS = 12;
const FORMER = 'former';

/** Oldest first. */
export async function readTokens(vault: Vault): Promise<HeldToken[]> {
  const lines = (await vault.read())?.split('\n') ?? [];
  return lines.map(line => {
    const [accountKey = '', token = '', mark] = line.split(' ');
    return { accountKey, token, former: mark === FORMER };
  });
}

/** The caller holds the storage lock. */
export function writeTokens(vault: Vault, tokens: HeldToken[]): Promise<void> {
  if (tokens.length === 0) return vault.remove();
  const lines = tokens
    .slice(-MOST_TOKENS)
    .map(({ accountKey, token, former }) =>
      [accountKey, token, ...(former ? [FORMER] : [])].join(' '),
    );
  return vault.write(lines.join('\n'));
}

const retired = (held: HeldToken): HeldToken => ({ ...held, former: true });

export async function saveToken(
  vault: Vault,
  accountKey: string,
  token: string,
): Promise<void> {
  // A keychain that can no longer read its value must not stop a sign-in.
  const earlier = await readTokens(vault).catch(() => []);
  await writeTokens(vault, [
    ...earlier.map(retired),
    { accountKey, token, former: false },
  ]);
}

/** A deleted account's token has nothing more to tell or to hear, so it is dropped. */
export async function retireToken(
  vault: Vault,
  { wasDeleted }: { wasDeleted: boolean },
): Promise<void> {
  const tokens = await readTokens(vault);
  const earlier = tokens.filter(({ former }) => former);
  if (earlier.length < tokens.length)
    await writeTokens(vault, wasDeleted ? earlier : tokens.map(retired));
}

export async function readToken(
  vault: Vault,
  accountKey: string,
): Promise<string | undefined> {
  const current = (await readTokens(vault)).find(({ former }) => !former);
  return current?.accountKey === accountKey ? current.token : undefined;
}
