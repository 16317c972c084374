import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useAppSelector } from '../../store/hooks';
import {
  selectAwaitsDay,
  selectAwaitsHistory,
} from '../../store/sync/selectors';

type Props = {
  /** What that means for this screen. */
  meanwhile: string;
  /** The first day that the screen needs, if it does not need them all. */
  from?: string;
};

/** Shows while a new device is still fetching days that the screen needs. */
export default function HistoryNotice({ meanwhile, from }: Props): ReactNode {
  const { t } = useTranslation();
  const awaits = useAppSelector(state =>
    from ? selectAwaitsDay(state, from) : selectAwaitsHistory(state),
  );
  if (!awaits) return null;
  return <Notice message={t('sync.history', { meanwhile })} />;
}
