import { useState, type ReactNode } from 'react';
import Page from '../../components/Page';
import { selectToday } from '../../store/device/selectors';
import { useAppSelector, useRefresh } from '../../store/hooks';
import DayBar from './DayBar';
import DaySheet, { type OpenSheet } from './DaySheet';
import EarlierDay from './EarlierDay';
import ThisDay from './ThisDay';
import useShownDate from './useShownDate';

export default function Today(): ReactNode {
  const today = useAppSelector(selectToday);
  const [date, show] = useShownDate();
  // Held here, so that a form outlasts the card that midnight or a sync takes away.
  const [sheet, setSheet] = useState<OpenSheet>();
  return (
    <Page refresh={useRefresh()}>
      <DayBar date={date} today={today} onShow={show} />
      {date < today ? (
        <EarlierDay date={date} onOpen={setSheet} onBack={() => show()} />
      ) : (
        <ThisDay onOpen={setSheet} />
      )}
      {sheet && <DaySheet opened={sheet} onClose={() => setSheet(undefined)} />}
    </Page>
  );
}
