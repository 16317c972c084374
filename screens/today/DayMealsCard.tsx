import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import MealListRow from './MealListRow';
import Tag from '../../components/Tag';
import useFormats from '../../context/useFormats';
import type { Day } from '../../core/data/meals/days';
import useTheme from '../../styles/useTheme';
import type { DayTime } from './DayTimeSheet';
import durationWords from '../../store/meals/durationWords';

type Props = {
  day: Day;
  title: string;
  action?: ReactNode;
  onEdit: (time: DayTime) => void;
};

export default function DayMealsCard({
  day,
  title,
  action,
  onEdit,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formats = useFormats();
  const { date, startedAt, meals, waiting } = day;
  return (
    <Card flush title={title} action={action}>
      {startedAt && (
        <ListRow
          title={t('meals.day.startedAt', { time: formats.timeAt(startedAt) })}
          glyph="weather-sunset-up"
          color={colors.fill.purple}
          chevron
          name={t('meals.day.changeStart', { time: formats.timeAt(startedAt) })}
          onPress={() => onEdit({ date, startedAt })}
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
          <Tag label={t('meals.day.waiting')} />
        </ListRow>
      ))}
      {meals.map(meal => (
        <MealListRow
          key={meal.id}
          date={date}
          meal={meal}
          onEdit={() => onEdit({ date, meal })}
        />
      ))}
    </Card>
  );
}
