import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import MealListRow from './MealListRow';
import Tag from '../../components/Tag';
import useFormats from '../../context/useFormats';
import type { Day } from '../../core/data/meals/days';
import useTheme from '../../styles/useTheme';
import type { OpenSheet } from './DaySheet';
import RestOfDay from './RestOfDay';
import durationWords from '../../store/meals/durationWords';

type Props = {
  day: Day;
  /** The day is over, and is looked back on. */
  earlier?: boolean;
  /** It is another day, with only those meals that Today shows. */
  reachingIn?: boolean;
  onOpen: (sheet: OpenSheet) => void;
};

export default function DayMealsCard({
  day,
  earlier,
  reachingIn,
  onOpen,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formats = useFormats();
  const { date, startedAt, meals, waiting } = day;
  const title = reachingIn
    ? t('meals.day.from', { day: formats.weekdayAndDay(date) })
    : (day.schedule?.name ?? t('meals.day.title'));
  const add = (
    <Button
      kind="link"
      glyph="plus"
      label={t('meals.day.add')}
      onPress={() =>
        onOpen({ kind: 'add', earlierDay: earlier ? date : undefined })
      }
    />
  );
  return (
    <Card flush title={title} action={!reachingIn && add}>
      {earlier && waiting.length > 0 && (
        <ListRow
          title={t('meals.start.none')}
          detail={t('meals.start.set')}
          glyph="weather-sunset-up"
          color={colors.fill.purple}
          chevron
          onPress={() => onOpen({ kind: 'start', date })}
        />
      )}
      {startedAt && (
        <ListRow
          title={t('meals.day.startedAt', { time: formats.timeAt(startedAt) })}
          glyph="weather-sunset-up"
          color={colors.fill.purple}
          chevron
          name={t('meals.day.changeStart', { time: formats.timeAt(startedAt) })}
          onPress={() => onOpen({ kind: 'start', date, startedAt })}
        />
      )}
      {waiting.map(({ id, label, offsetMin }) => (
        <ListRow
          key={id}
          title={label}
          glyph="timer-sand"
          color={colors.fill.grey}
          figure={offsetMin ? `+${durationWords(offsetMin, t)}` : undefined}
        >
          <Tag
            label={earlier ? t('meals.status.missed') : t('meals.day.waiting')}
          />
        </ListRow>
      ))}
      {meals.map(meal => (
        <MealListRow key={meal.id} date={date} meal={meal} onOpen={onOpen} />
      ))}
      {!earlier && <RestOfDay date={date} />}
    </Card>
  );
}
