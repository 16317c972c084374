import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import exportAccount from '../../store/account/exportAccount';
import { useAppDispatch } from '../../store/hooks';
import HistoryNotice from '../sync/HistoryNotice';
import useAsyncAction from './useAsyncAction';

export default function ExportButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [partial, setPartial] = useState(false);
  const { start, busy, problem } = useAsyncAction(async () => {
    setPartial(false);
    setPartial(!(await dispatch(exportAccount())));
  });
  return (
    <>
      <Button
        kind="secondary"
        glyph="tray-arrow-up"
        label={t('account.export.action')}
        busy={busy}
        onPress={start}
      />
      <HistoryNotice meanwhile={t('account.export.meanwhile')} />
      <Notice tone="error" message={problem} />
      {partial && (
        <Notice tone="warning" message={t('account.export.partial')} />
      )}
    </>
  );
}
