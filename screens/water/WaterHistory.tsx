import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Page from '../../components/Page';
import useFormats from '../../context/useFormats';
import type { DrinkShare } from '../../core/data/water/waterHistory';
import { useAppSelector, useDays } from '../../store/hooks';
import { exportDrinks } from '../../store/importing/drinks';
import selectRangeSummary from '../../store/water/rangeSummary';
import {
  selectAwaitsStoredTotals,
  selectEarlierDay,
} from '../../store/water/selectors';
import { layout } from '../../styles/theme';
import FileButtons from '../importing/FileButtons';
import PeriodLead from '../periods/PeriodLead';
import usePeriod from '../periods/usePeriod';
import DayBars from './DayBars';
import DrinkSharesCard from './DrinkSharesCard';
import PreloadHistory from './PreloadHistory';
import StreakCards from './StreakCards';

const NO_SHARES: DrinkShare[] = [];

const styles = StyleSheet.create({
  files: { ...layout.wrap, justifyContent: 'center' },
});

export default function WaterHistory(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const period = usePeriod(useAppSelector(selectEarlierDay));
  const { span, chosen, range, label } = period;

  const loaded = useDays('drinkLog', range.from, range.to);
  const awaitsStreaks = useAppSelector(selectAwaitsStoredTotals);
  // What is not in view yet is read once the rest has been drawn.
  const drawn = useDeferredValue(
    loaded && !awaitsStreaks ? chosen : undefined,
    '',
  );
  const summary = useAppSelector(state => selectRangeSummary(state, range));
  // The list starts below the screen's edge, so it can follow the rest.
  const shares = useDeferredValue(summary.shares, NO_SHARES);
  const { loggedDays, metDays, averageMl, days } = summary;
  const standing =
    loggedDays > 0
      ? t('water.history.metOn', { met: metDays, count: loggedDays })
      : t(`water.history.none.${span}`);

  return (
    <Page>
      <PeriodLead
        period={period}
        meanwhile={t('water.history.incomplete')}
        title={t('water.history.average')}
        figure={loaded && loggedDays > 0 ? formats.volume(averageMl) : '–'}
        line={loaded ? standing : t('water.history.loading')}
      />
      <StreakCards />
      <DayBars
        days={days}
        chosen={chosen}
        onChoose={period.choose}
        summary={t('water.history.chart', { period: label, standing })}
      />
      {shares.length > 0 && <DrinkSharesCard shares={shares} />}
      <View style={styles.files}>
        <FileButtons
          drinks
          importLabel={t('water.files.import')}
          exportLabel={t('water.files.export')}
          exportAll={exportDrinks}
        />
      </View>
      {drawn ? <PreloadHistory date={drawn} /> : null}
    </Page>
  );
}
