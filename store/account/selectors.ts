import type { User } from '../../core/models/account';
import { accountKeyOf } from '../../storage/session';
import type { RootState } from '../types';

export type Phase = 'opening' | 'blocked' | 'signedOut' | 'firstSync' | 'ready';

export function selectPhase({ session, sync }: RootState): Phase {
  if (session.problem) return 'blocked';
  if (!session.stored) return 'opening';
  if (!session.stored.account) return 'signedOut';
  if (!session.open) return 'opening';
  return sync.progress?.firstSyncDone ? 'ready' : 'firstSync';
}

export function selectAccountKey({ session }: RootState): string | undefined {
  return session.stored && accountKeyOf(session.stored);
}

export function selectUser({ session }: RootState): User | undefined {
  return session.stored?.account?.user;
}

export function selectServer({
  session: { stored, defaultServer },
}: RootState): string {
  return stored?.account?.server ?? stored?.chosenServer ?? defaultServer;
}

/** Premium lapses on time, also while offline. */
export function selectIsPremium(state: RootState): boolean {
  const user = selectUser(state);
  if (!user?.isPremium) return false;
  return (
    user.premiumExpiresAt === null ||
    Date.parse(user.premiumExpiresAt) > state.device.now
  );
}
