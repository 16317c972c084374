import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../components/Card';
import Tag from '../../components/Tag';
import ThemedText from '../../components/ThemedText';
import useFormats from '../../context/useFormats';
import { freeWeekdays, weekAhead } from '../../core/data/meals/week';
import type { Schedule } from '../../core/models/meals';
import { layout, space } from '../../styles/theme';
import { themedStyles } from '../../styles/useTheme';
import { weekdayWords } from './scheduleWords';

type Props = { schedules: Schedule[]; today: string };

const useStyles = themedStyles(({ surfaces }) => ({
  day: {
    ...layout.wrap,
    ...surfaces.hairline,
    justifyContent: 'space-between',
    rowGap: 0,
    minHeight: 34,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
  },
  gaps: {
    ...surfaces.hairline,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
}));

function WeekCard({ schedules, today }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const free = freeWeekdays(schedules);
  return (
    <Card title={t('meals.week.title')} flush>
      <View role="list">
        {weekAhead(today, schedules).map(({ date, schedule }) => (
          <View key={date} role="listitem" accessible style={styles.day}>
            <ThemedText variant="muted">
              {date === today ? t('common.today') : formats.weekdayAndDay(date)}
            </ThemedText>
            {schedule ? (
              <ThemedText variant="label" tone="primary">
                {schedule.name}
              </ThemedText>
            ) : (
              <Tag label={t('meals.week.none')} tone="orange" />
            )}
          </View>
        ))}
      </View>
      {free.length > 0 && (
        <ThemedText variant="muted" style={styles.gaps}>
          {free.length === 7
            ? t('meals.week.allFree')
            : t('meals.week.free', { days: weekdayWords(free, formats, t) })}
        </ThemedText>
      )}
    </Card>
  );
}

export default memo(WeekCard);
