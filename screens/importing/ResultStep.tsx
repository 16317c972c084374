import type { ReactNode } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import { isLive } from '../../core/models/fields';
import type { Receipt } from '../../store/importing/commands';
import useTheme from '../../styles/useTheme';
import counted from '../../core/data/counted';
import type { StepProps } from './useImportFlow';

function summaryOf({ edits, failure }: Receipt, undoing: boolean): string {
  if (failure)
    return undoing
      ? 'Some imported weigh-ins may still be in your log.'
      : 'Some weigh-ins may already be in your log. Import the file again to add the rest.';
  const replaced = edits.filter(({ before }) => isLive(before?.record)).length;
  const [whole, part] = undoing
    ? ['removed', 'put back']
    : ['added', 'replaced'];
  const first = `${counted(edits.length - replaced, 'weigh-in')} ${whole}`;
  return replaced > 0 ? `${first}, ${replaced} ${part}.` : `${first}.`;
}

export default function ResultStep({
  step: { receipt, undoing },
  undo,
  back,
  leave,
}: StepProps<'saved'>): ReactNode {
  const { colors } = useTheme();
  const { edits, changedMeanwhile, failure } = receipt;
  const [done, stopped] = undoing
    ? ['Import undone', 'Undo stopped']
    : ['Import finished', 'Import stopped'];
  const canUndo = undoing ? failure !== undefined : edits.length > 0;
  return (
    <>
      <Notice tone="error" message={failure} />
      <Notice
        message={
          changedMeanwhile > 0
            ? `${counted(changedMeanwhile, 'date')} changed in the meantime and kept the newer entry.`
            : undefined
        }
      />
      <EmptyState
        glyph={failure ? 'alert-outline' : 'check'}
        color={failure ? colors.fill.orange : colors.fill.green}
        title={failure ? stopped : done}
        message={summaryOf(receipt, undoing)}
      >
        <Button label="Done" onPress={leave} />
        {canUndo && (
          <Button
            kind="secondary"
            glyph="undo"
            label="Undo import"
            onPress={undo}
          />
        )}
        <Button kind="link" label="Choose another file" onPress={back} />
      </EmptyState>
    </>
  );
}
