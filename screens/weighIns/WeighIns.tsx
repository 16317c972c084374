import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Spinner from '../../components/Spinner';
import { useAppSelector, useWeighInsLoaded } from '../../store/hooks';
import { selectReadings } from '../../store/weighIns/selectors';
import FirstWeighIn from './FirstWeighIn';
import HeightSheet from './HeightSheet';
import WeighInList from './WeighInList';
import WeighInListHeader from './WeighInListHeader';
import WeighInSheet from './WeighInSheet';
import WeightGoalSheet from './WeightGoalSheet';

export default function WeighIns(): ReactNode {
  const { t } = useTranslation();
  const loaded = useWeighInsLoaded();
  const empty = useAppSelector(
    state => loaded && selectReadings(state).length === 0,
  );
  // The forms are held here, so that they outlast a sync that empties the log.
  const [form, setForm] = useState<{ date?: string }>();
  const [goalFromKg, setGoalFromKg] = useState<number>();
  const [editsHeight, setEditsHeight] = useState(false);
  const add = useCallback(() => setForm({}), []);
  const edit = useCallback((date: string) => setForm({ date }), []);
  // Kept, so that opening and closing the form renders nothing behind it.
  const log = useMemo(
    () => (
      <WeighInList
        header={
          <WeighInListHeader
            onAdd={add}
            onEdit={edit}
            onEditHeight={() => setEditsHeight(true)}
            onEditGoal={setGoalFromKg}
          />
        }
        onEdit={edit}
      />
    ),
    [add, edit],
  );

  if (!loaded) return <Spinner name={t('weighIns.loading')} />;
  return (
    <>
      {empty ? <FirstWeighIn onAdd={add} /> : log}
      {form && (
        <WeighInSheet date={form.date} onClose={() => setForm(undefined)} />
      )}
      {goalFromKg !== undefined && (
        <WeightGoalSheet
          latestKg={goalFromKg}
          onClose={() => setGoalFromKg(undefined)}
        />
      )}
      {editsHeight && <HeightSheet onClose={() => setEditsHeight(false)} />}
    </>
  );
}
