import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import TextField from '../../components/forms/TextField';
import TimeField from '../../components/forms/TimeField';
import ReminderFields from '../../components/meals/ReminderFields';
import SuggestedNames from '../../components/meals/SuggestedNames';
import useFormats from '../../context/useFormats';
import { layout, space } from '../../styles/theme';
import OffsetField from './OffsetField';

export type MealFieldsProps = {
  index: number;
  hourly: boolean;
  /** Missing for a schedule's only meal. */
  onRemove?: (index: number) => void;
  /** Missing where every meal has the same reminders. */
  onRemindAll?: (index: number) => void;
};

const USUAL_MEALS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;

const styles = StyleSheet.create({
  fields: { ...layout.inset, gap: space.m, paddingBottom: space.m },
});

/** One meal of the surrounding schedule form. */
function MealFields({
  index,
  hourly,
  onRemove,
  onRemindAll,
}: MealFieldsProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const [path, place] = [`meals.${index}`, index + 1];
  return (
    <View style={styles.fields}>
      <TextField
        name={`${path}.label`}
        label={t('meals.label')}
        aria-label={t('meals.editor.mealLabel', { place })}
      />
      <SuggestedNames
        field={`${path}.label`}
        names={USUAL_MEALS.map(meal => t(`meals.mealNames.${meal}`))}
      />
      {hourly ? (
        <OffsetField name={`${path}.offset`} place={place} />
      ) : (
        <TimeField
          name={`${path}.time`}
          label={t('meals.editor.mealTime', { place })}
          formats={formats}
        />
      )}
      <ReminderFields path={path} meal={t('meals.editor.meal', { place })} />
      {onRemindAll && (
        <Button
          kind="link"
          label={t('meals.editor.remindAll')}
          onPress={() => onRemindAll(index)}
        />
      )}
      {onRemove && (
        <Button
          kind="dangerLink"
          label={t('meals.editor.removeMeal', { place })}
          onPress={() => onRemove(index)}
        />
      )}
    </View>
  );
}

export default memo(MealFields);
