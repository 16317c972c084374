import { useEffect, useState } from 'react';
import type { Entry } from '../../core/models/entries';
import { useAppSelector } from '../../store/hooks';
import { selectFailed, selectWaiting } from '../../store/sync/selectors';

export type FeedbackOutcome = 'sent' | 'waiting' | 'refused';

export const PATIENCE_MS = 2000;

/** What became of queued feedback. It is undefined for a short while, as the server is tried. */
export default function useFeedbackOutcome(
  id: string | undefined,
): FeedbackOutcome | undefined {
  const [late, setLate] = useState(false);
  useEffect(() => {
    if (!id) return undefined;
    const timer = setTimeout(() => setLate(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [id]);
  return useAppSelector(state => {
    if (!id) return undefined;
    const isIt = ({ record }: Entry): boolean => record.id === id;
    if (selectFailed(state).some(isIt)) return 'refused';
    if (!selectWaiting(state).some(isIt)) return 'sent';
    return late || !state.sync.running ? 'waiting' : undefined;
  });
}
