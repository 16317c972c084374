import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import GlyphButton from '../../components/GlyphButton';
import ListRow from '../../components/ListRow';
import useFormats from '../../context/useFormats';
import { selectToday } from '../../store/device/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAwaitsHistory } from '../../store/sync/selectors';
import { openTodaysForm } from '../../store/weighIns/reminders';
import { selectReadings, seriesFor } from '../../store/weighIns/selectors';
import useTheme from '../../styles/useTheme';
import { spoken } from '../../utils/formats';
import useAppNavigation from '../useAppNavigation';
import { briefDate } from './weighInWords';

/** One row on Today. It reads nothing at launch: its trend shows once the log has been preloaded. */
export default function TodayWeight(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const formats = useFormats();
  const today = useAppSelector(selectToday);
  const readings = useDeferredValue(
    useAppSelector(state =>
      state.records.weighIns === 'loaded' && !selectAwaitsHistory(state)
        ? selectReadings(state)
        : undefined,
    ),
  );
  const latest = readings && seriesFor(readings).points.at(-1);
  const weighed =
    readings?.findLast(({ date }) => date <= today)?.date === today;

  function standing(): string {
    if (!readings) return t('weight.today.loading');
    if (!latest) return t('weight.today.none');
    if (weighed) return t('weight.today.done');
    return t('weight.today.last', {
      date: briefDate(latest.date, today, formats),
    });
  }

  const title = latest
    ? t('weight.today.trend', { weight: formats.weight(latest.trendKg) })
    : t('weight.today.title');
  const detail = standing();
  return (
    <Card flush>
      <ListRow
        glyph="scale-bathroom"
        color={colors.fill.purple}
        title={title}
        detail={detail}
        name={[spoken(title), detail].join(', ')}
        onPress={() => navigation.navigate('Tabs', { screen: 'WeighIns' })}
        controls={
          <GlyphButton
            name={weighed ? t('weight.today.edit') : t('weight.today.log')}
            glyph={weighed ? 'pencil-outline' : 'plus'}
            onPress={() => dispatch(openTodaysForm())}
          />
        }
      />
    </Card>
  );
}
