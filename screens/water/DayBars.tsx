import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import Card from '../../components/Card';
import GoalBars from '../../components/charts/GoalBars';
import GlyphButton from '../../components/GlyphButton';
import ListRow from '../../components/ListRow';
import { dayWords, totalWords } from '../../components/water/waterWords';
import ThemedText from '../../components/ThemedText';
import useFormats from '../../context/useFormats';
import { shiftDate, weekdayOf } from '../../core/data/time/calendar';
import { fromStored } from '../../core/data/units/units';
import type { DayProgress } from '../../core/data/water/waterGoal';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/device/selectors';
import { showWaterDay } from '../../store/water/commands';
import { selectAwaitsStoredTotals } from '../../store/water/selectors';
import { layout } from '../../styles/theme';
import useAppNavigation from '../useAppNavigation';

type Props = {
  days: DayProgress[];
  chosen: string;
  onChoose: (date: string) => void;
  summary: string;
};

const WEEK = 7;

/** A bar for each day, over a row that reads out the chosen one and opens its log. */
export default function DayBars({
  days,
  chosen,
  onChoose,
  summary,
}: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const formats = useFormats();
  const today = useAppSelector(selectToday);
  const awaitsStreaks = useAppSelector(selectAwaitsStoredTotals);
  const bars = useMemo(() => {
    const labelOf = (date: string, index: number): string | undefined => {
      if (days.length === WEEK) return formats.shortWeekday(weekdayOf(date));
      return index % WEEK === 0 ? String(index + 1) : undefined;
    };
    return days.map(({ date, totalMl, goalMl, met }, index) => ({
      value: fromStored(totalMl, formats.volumeUnit),
      goal: fromStored(goalMl, formats.volumeUnit),
      met,
      label: labelOf(date, index),
    }));
  }, [days, formats]);
  const chooseBar = useLatestCallback((index: number) =>
    onChoose(days[index]?.date ?? chosen),
  );
  const index = days.findIndex(({ date }) => date === chosen);
  const day = days[index];
  const title = dayWords(chosen, today, formats, t);

  return (
    <Card
      flush
      title={t('water.history.eachDay', { unit: formats.volumeUnit })}
    >
      <View style={layout.inset}>
        <GoalBars
          bars={bars}
          chosen={index}
          onChoose={chooseBar}
          summary={summary}
          held={awaitsStreaks}
        />
      </View>
      {day && (
        <ListRow
          title={title}
          detail={totalWords(day, formats)}
          name={t('water.history.dayRow', {
            day: title,
            total: totalWords(day, formats),
          })}
          onPress={() => {
            dispatch(showWaterDay(chosen));
            navigation.goBack();
          }}
          controls={
            <>
              <GlyphButton
                name={t('water.previous.day')}
                glyph="chevron-left"
                repeats
                onPress={() => onChoose(shiftDate(chosen, -1))}
              />
              <GlyphButton
                name={t('water.next.day')}
                glyph="chevron-right"
                repeats
                disabled={chosen === today}
                onPress={() => onChoose(shiftDate(chosen, 1))}
              />
            </>
          }
        >
          <ThemedText variant="label" tone="blue">
            {t('water.history.openLog')}
          </ThemedText>
        </ListRow>
      )}
    </Card>
  );
}
