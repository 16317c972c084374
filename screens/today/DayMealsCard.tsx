import { useState, type ReactNode } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import MealListRow from './MealListRow';
import Tag from '../../components/Tag';
import useFormats from '../../context/useFormats';
import useUndoToast from '../../context/useUndoToast';
import { formatDuration, type Day } from '../../core/data/meals/days';
import type { DayMeal } from '../../core/models/meals';
import { useAppDispatch } from '../../store/hooks';
import {
  correctStart,
  deleteExtraMeal,
  moveMeal,
} from '../../store/meals/commands';
import { colors } from '../../styles/theme';
import TimeSheet from './TimeSheet';

type Props = { day: Day; title: string; action?: ReactNode };

export default function DayMealsCard({ day, title, action }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const offerUndo = useUndoToast();
  const formats = useFormats();
  const [editing, setEditing] = useState<DayMeal>();
  // Held here, so that its form outlasts a sync that takes the start away.
  const [openedStart, setOpenedStart] = useState<string>();
  const { date, startedAt, meals, waiting } = day;
  const close = (): void => setEditing(undefined);

  const remove = async (meal: DayMeal): Promise<void> => {
    close();
    offerUndo(
      `${meal.label} deleted`,
      await dispatch(deleteExtraMeal({ date, mealId: meal.id })),
    );
  };

  return (
    <Card flush title={title} action={action}>
      {startedAt && (
        <ListRow
          title={`Started at ${formats.timeAt(startedAt)}`}
          glyph="weather-sunset-up"
          color={colors.fill.purple}
          chevron
          name={`Started at ${formats.timeAt(startedAt)}. Change start`}
          onPress={() => setOpenedStart(startedAt)}
        />
      )}
      {waiting.map(({ id, label, offsetMin }) => (
        <ListRow
          key={id}
          title={label}
          glyph="timer-sand"
          color={colors.fill.grey}
          figure={offsetMin ? `+${formatDuration(offsetMin)}` : undefined}
        >
          <Tag label="waiting to start" />
        </ListRow>
      ))}
      {meals.map(meal => (
        <MealListRow
          key={meal.id}
          date={date}
          meal={meal}
          onEdit={() => setEditing(meal)}
        />
      ))}
      {openedStart && (
        <TimeSheet
          title="Start of the day"
          hint="Meals that you have not marked or moved follow it."
          instant={openedStart}
          onSave={time => dispatch(correctStart(date, time))}
          onClose={() => setOpenedStart(undefined)}
        />
      )}
      {editing && (
        <TimeSheet
          title={editing.label}
          hint="This changes today only."
          instant={editing.time}
          onSave={time =>
            dispatch(moveMeal({ date, mealId: editing.id }, time))
          }
          onClose={close}
          footer={
            editing.source === 'extra' && (
              <Button
                kind="dangerLink"
                label="Delete meal"
                onPress={() => remove(editing)}
              />
            )
          }
        />
      )}
    </Card>
  );
}
