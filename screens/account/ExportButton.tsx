import { useState, type ReactNode } from 'react';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import exportAccount from '../../store/account/exportAccount';
import { useAppDispatch } from '../../store/hooks';
import HistoryNotice from '../sync/HistoryNotice';
import useAsyncAction from './useAsyncAction';

export default function ExportButton(): ReactNode {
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
        glyph="tray-arrow-down"
        label="Export everything"
        busy={busy}
        onPress={start}
      />
      <HistoryNotice meanwhile="An export made now will lack some of them." />
      <Notice tone="error" message={problem} />
      {partial && (
        <Notice
          tone="warning"
          message="The export holds all that is on this device. It could not sync everything, so it lacks feedback that you sent and the latest from your other devices."
        />
      )}
    </>
  );
}
