import type { ReactNode } from 'react';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import useFormats from '../../context/useFormats';
import { isLive } from '../../core/models/fields';
import type { WeighIn } from '../../core/models/weighIn';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectLostWeighIns } from '../../store/weighIns/selectors';
import { dismissLostWeighIns, putBack } from '../../store/weighIns/commands';
import counted from '../../core/data/counted';
import { withNote } from './weighInWords';

/** Says that another device's weigh-in beat this one's: the newest case first, and the rest in bulk. */
export default function ReplacedWeighInNotice(): ReactNode {
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const cases = useAppSelector(selectLostWeighIns);
  if (cases.length === 0) return null;

  const { lost, record } = cases.reduce((a, b) =>
    a.lost.date > b.lost.date ? a : b,
  );
  let fate =
    'replaced from another device by an entry that needs an app update to show';
  if (isLive(record))
    fate = `replaced by ${withNote(record, formats)} from another device`;
  else if (record) fate = 'deleted on another device';
  const choices = (mine: WeighIn[], no: string, yes: string): ReactNode => (
    <>
      <Button
        kind="link"
        label={no}
        onPress={() => dispatch(dismissLostWeighIns(mine.map(({ id }) => id)))}
      />
      <Button kind="link" label={yes} onPress={() => dispatch(putBack(mine))} />
    </>
  );
  return (
    <>
      <Notice
        tone="warning"
        message={`Your ${withNote(lost, formats)} for ${formats.longDate(lost.date)} was ${fate}.`}
      >
        {choices([lost], 'Dismiss', 'Put mine back')}
      </Notice>
      {cases.length > 1 && (
        <Notice
          tone="warning"
          message={`The same happened to ${counted(cases.length - 1, 'earlier weigh-in')}.`}
        >
          {choices(
            cases.map(each => each.lost),
            'Dismiss all',
            'Put all mine back',
          )}
        </Notice>
      )}
    </>
  );
}
