import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import Card from '../../components/Card';
import { showFailure } from '../../components/toast';
import DrinkRow from './DrinkRow';
import servingWords from '../../store/water/servingWords';
import ThemedText from '../../components/ThemedText';
import useFormats from '../../context/useFormats';
import useUndoToast from '../../context/useUndoToast';
import type { DrinkLog } from '../../core/models/drinks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDrinksOn } from '../../store/water/selectors';
import { deleteDrink } from '../../store/water/commands';
import { layout } from '../../styles/theme';
import EditDrinkSheet from './EditDrinkSheet';

type Props = { date: string; isToday: boolean };

const NO_LOGS: DrinkLog[] = [];

export default function DayLog({ date, isToday }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const offerUndo = useUndoToast();
  const formats = useFormats();
  const logs = useAppSelector(state => selectDrinksOn(state, date));
  // The rows start at the screen's foot, so the ring and the grid are drawn first.
  const rows = useDeferredValue(logs, NO_LOGS);
  const [editing, setEditing] = useState<DrinkLog>();
  const remove = useLatestCallback((log: DrinkLog) => {
    setEditing(undefined);
    dispatch(deleteDrink(log))
      .then(receipts =>
        offerUndo(
          t('water.deleted', { what: servingWords(log, formats, t) }),
          receipts,
        ),
      )
      .catch(showFailure);
  });

  return (
    <Card
      flush
      title={
        isToday
          ? t('water.log.today')
          : t('water.log.ofDay', { day: formats.day(date) })
      }
      action={
        logs.length > 0 && (
          <ThemedText variant="muted">
            {t('water.log.drinks', { count: logs.length })}
          </ThemedText>
        )
      }
    >
      {rows.map(log => (
        <DrinkRow key={log.id} {...log} onEdit={setEditing} onDelete={remove} />
      ))}
      {logs.length === 0 && (
        <ThemedText variant="muted" style={layout.inset}>
          {isToday ? t('water.log.noneToday') : t('water.log.noneThatDay')}
        </ThemedText>
      )}
      {editing && (
        <EditDrinkSheet
          log={editing}
          onDelete={() => remove(editing)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Card>
  );
}
