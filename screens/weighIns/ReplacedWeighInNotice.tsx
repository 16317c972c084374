import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import useFormats from '../../context/useFormats';
import { isLive } from '../../core/models/fields';
import type { WeighIn } from '../../core/models/weighIn';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectLostWeighIns } from '../../store/weighIns/selectors';
import { dismissLostWeighIns, putBack } from '../../store/weighIns/commands';
import { withNote } from './weighInWords';

/** Says that another device's weigh-in beat this one's: the newest case first, and the rest in bulk. */
export default function ReplacedWeighInNotice(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const cases = useAppSelector(selectLostWeighIns);
  if (cases.length === 0) return null;

  const { lost, record } = cases.reduce((a, b) =>
    a.lost.date > b.lost.date ? a : b,
  );
  const mineThen = {
    mine: withNote(lost, formats, t),
    date: formats.longDate(lost.date),
  };
  let message: string = t('weighIns.lost.unreadable', mineThen);
  if (isLive(record))
    message = t('weighIns.lost.replaced', {
      ...mineThen,
      theirs: withNote(record, formats, t),
    });
  else if (record) message = t('weighIns.lost.deleted', mineThen);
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
      <Notice tone="warning" message={message}>
        {choices(
          [lost],
          t('weighIns.lost.dismiss'),
          t('weighIns.lost.putBack'),
        )}
      </Notice>
      {cases.length > 1 && (
        <Notice
          tone="warning"
          message={t('weighIns.lost.earlier', { count: cases.length - 1 })}
        >
          {choices(
            cases.map(each => each.lost),
            t('weighIns.lost.dismissAll'),
            t('weighIns.lost.putAllBack'),
          )}
        </Notice>
      )}
    </>
  );
}
