import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import { isLive } from '../../core/models/fields';
import { faultText } from '../../utils/errorText';
import type { Receipt } from '../../store/importing/commands';
import useTheme from '../../styles/useTheme';
import type { StepProps } from './useImportFlow';

function summaryOf(
  { edits, failure }: Receipt,
  undoing: boolean,
  t: TFunction,
): string {
  if (failure)
    return undoing
      ? t('importing.result.undone.partly')
      : t('importing.result.imported.partly');
  const replaced = edits.filter(({ before }) => isLive(before?.record)).length;
  const count = edits.length - replaced;
  const work = undoing ? 'undone' : 'imported';
  if (replaced === 0) return t(`importing.result.${work}.fresh`, { count });
  return t(`importing.result.${work}.both`, {
    count,
    replaced: t(`importing.result.${work}.replaced`, { count: replaced }),
  });
}

export default function ResultStep({
  step: { receipt, undoing },
  undo,
  back,
  leave,
}: StepProps<'saved'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { edits, changedMeanwhile, failure } = receipt;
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
      <Notice
        message={
          changedMeanwhile > 0
            ? t('importing.result.changedMeanwhile', {
                count: changedMeanwhile,
              })
            : undefined
        }
      />
      <EmptyState
        glyph={failure ? 'alert-outline' : 'check'}
        color={failure ? colors.fill.orange : colors.fill.green}
        title={failure ? stopped : done}
        message={summaryOf(receipt, undoing, t)}
      >
        <Button label={t('common.done')} onPress={leave} />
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
          onPress={back}
        />
      </EmptyState>
    </>
  );
}
