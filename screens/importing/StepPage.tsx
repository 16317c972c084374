import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Page from '../../components/Page';
import HistoryNotice from '../sync/HistoryNotice';

type Props = {
  /** When it changes, the page starts again from the top. */
  step: string;
  children: ReactNode;
};

export default function StepPage({ step, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Page key={step}>
      <HistoryNotice meanwhile={t('importing.pick.meanwhile')} />
      {children}
    </Page>
  );
}
