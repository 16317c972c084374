import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import type { Handler } from '../../components/handler';
import Notice from '../../components/Notice';
import { faultText } from '../../utils/errorText';
import type { Receipt } from '../../store/importing/saving';
import useTheme from '../../styles/useTheme';
import type { Describe } from './useImportFlow';

type Props = {
  receipt: Receipt;
  undoing: boolean;
  describe: Describe;
  undo: Handler;
  /** Absent unless the file holds something else too. */
  more?: () => void;
  restart: () => void;
  leave: () => void;
};

export default function ResultStep({
  receipt,
  undoing,
  describe,
  undo,
  more,
  restart,
  leave,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { edits, failure } = receipt;
  const { summary, notice } = describe(receipt, undoing, t);
  const [done, stopped] = undoing
    ? [t('importing.result.undone.title'), t('importing.result.undone.stopped')]
    : [
        t('importing.result.imported.title'),
        t('importing.result.imported.stopped'),
      ];
  const canUndo = undoing ? failure !== undefined : edits.length > 0;
  return (
    <>
      <Notice tone="error" message={failure && faultText(failure)} />
      <Notice message={notice} />
      <EmptyState
        glyph={failure ? 'alert-outline' : 'check'}
        color={failure ? colors.fill.orange : colors.fill.green}
        title={failure ? stopped : done}
        message={summary}
      >
        <Button label={t('common.done')} onPress={leave} />
        {more && (
          <Button
            kind="secondary"
            label={t('importing.choose.more')}
            onPress={more}
          />
        )}
        {canUndo && (
          <Button
            kind="secondary"
            glyph="undo"
            label={t('importing.result.undo')}
            onPress={undo}
          />
        )}
        <Button
          kind="link"
          label={t('importing.result.another')}
          onPress={restart}
        />
      </EmptyState>
    </>
  );
}
