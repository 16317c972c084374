import type { TFunction } from 'i18next';
import { isLive } from '../../core/models/fields';
import type { Receipt } from '../../store/importing/saving';
import type { Describe } from './useImportFlow';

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

const describeWeights: Describe = (receipt, undoing, t) => ({
  summary: summaryOf(receipt, undoing, t),
  notice:
    receipt.changedMeanwhile > 0
      ? t('importing.result.changedMeanwhile', {
          count: receipt.changedMeanwhile,
        })
      : undefined,
});

export default describeWeights;
