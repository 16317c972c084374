import { memo, type ReactNode } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Field from '../../components/forms/Field';
import ReminderStyles from '../../components/meals/ReminderStyles';
import useBelowFold from '../../components/useBelowFold';
import {
  minutesOfOffset,
  nextMealRow,
  type MealRow as Meal,
  type ScheduleForm,
} from '../../core/data/meals/mealForms';
import {
  remindAlike,
  remindingOf,
  type Reminding,
} from '../../core/data/meals/reminderStyles';
import { spacedEvenly } from '../../core/data/meals/starters';
import LIMITS from '../../core/models/limits';
import durationWords from '../../store/meals/durationWords';
import { layout, space } from '../../styles/theme';
import { themedStyles } from '../../styles/useTheme';
import MealRow from './MealRow';

const GAPS_IN_MINUTES = [120, 180, 240, 300];
const ROWS_IN_SIGHT = 5;

const useStyles = themedStyles(({ surfaces }) => ({
  foot: { ...surfaces.hairline, ...layout.inset, paddingTop: space.m },
}));

/** The meals of the surrounding schedule form. */
function MealList(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { errors } = useFormState<ScheduleForm>();
  const { fields, append, remove, replace } = useFieldArray<
    ScheduleForm,
    'meals'
  >({
    name: 'meals',
  });
  const [type, watched] = useWatch<ScheduleForm, ['type', 'meals']>({
    name: ['type', 'meals'],
  });
  // What is watched follows an added or removed row one render later.
  const meals: Meal[] = watched.length === fields.length ? watched : fields;
  const several = meals.length > 1;
  const alike = remindAlike(meals);
  const remindAllAs = (model: Reminding): void =>
    replace(meals.map(meal => ({ ...meal, ...remindingOf(model) })));
  const remindAllLike = useLatestCallback((index: number) => {
    if (meals[index]) remindAllAs(meals[index]);
  });
  const removeAt = useLatestCallback((index: number) => remove(index));
  const drawn = useBelowFold() ? meals : meals.slice(0, ROWS_IN_SIGHT);
  return (
    <Card
      flush
      title={t('meals.editor.meals')}
      action={
        <Button
          kind="link"
          glyph="plus"
          label={t('meals.editor.add')}
          name={t('meals.editor.addMeal')}
          disabled={meals.length >= LIMITS.mealsPerSchedule}
          onPress={() => append(nextMealRow(meals.at(-1)))}
        />
      }
    >
      {type === 'hourly' && several && (
        <View style={layout.inset}>
          <Field label={t('meals.editor.gap')}>
            <View
              role="radiogroup"
              aria-label={t('meals.editor.gap')}
              style={layout.wrap}
            >
              {GAPS_IN_MINUTES.map(gap => (
                <Chip
                  key={gap}
                  exclusive
                  label={durationWords(gap, t)}
                  chosen={meals.every(
                    ({ offset }, index) =>
                      minutesOfOffset(offset) === index * gap,
                  )}
                  disabled={(meals.length - 1) * gap > LIMITS.offsetMinutes.max}
                  onPress={() => replace(spacedEvenly(meals, gap))}
                />
              ))}
            </View>
          </Field>
        </View>
      )}
      {drawn.map((meal, index) => (
        <MealRow
          key={fields[index]?.id}
          meal={meal}
          index={index}
          hourly={type === 'hourly'}
          startsOpen={!several || fields[index]?.label === ''}
          wrong={Boolean(errors.meals?.[index])}
          onRemove={several ? removeAt : undefined}
          onRemindAll={alike ? undefined : remindAllLike}
        />
      ))}
      {several && (
        <View style={styles.foot}>
          <ReminderStyles
            label={t('reminding.styleOfAll')}
            meal={t('reminding.allMeals')}
            meals={meals}
            onChoose={remindAllAs}
          />
        </View>
      )}
    </Card>
  );
}

export default memo(MealList);
