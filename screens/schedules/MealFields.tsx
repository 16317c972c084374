import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import useFormats from '../../context/useFormats';
import useTheme from '../../styles/useTheme';
import Card from '../../components/Card';
import TextField from '../../components/forms/TextField';
import GlyphButton from '../../components/GlyphButton';
import ReminderFields from '../../components/meals/ReminderFields';
import TimeField from '../../components/forms/TimeField';

type Props = {
  index: number;
  hourly: boolean;
  /** Missing for a schedule's only meal. */
  onRemove?: () => void;
};

/** One meal of the surrounding schedule form. */
export default function MealFields({
  index,
  hourly,
  onRemove,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formats = useFormats();
  const [path, place] = [`meals.${index}`, index + 1];
  const meal = t('meals.editor.meal', { place });
  return (
    <Card
      title={meal}
      action={
        onRemove && (
          <GlyphButton
            name={t('meals.editor.removeMeal', { place })}
            glyph="trash-can-outline"
            color={colors.text.red}
            onPress={onRemove}
          />
        )
      }
    >
      <TextField
        name={`${path}.label`}
        label={t('meals.label')}
        aria-label={t('meals.editor.mealLabel', { place })}
        placeholder={index === 0 ? t('meals.editor.mealExample') : undefined}
      />
      {hourly ? (
        <TextField
          name={`${path}.offset`}
          label={t('meals.editor.offset')}
          aria-label={t('meals.editor.mealOffset', { place })}
          unit={t('meals.minuteUnit')}
          inputMode="numeric"
          selectTextOnFocus
        />
      ) : (
        <TimeField
          name={`${path}.time`}
          label={t('meals.editor.mealTime', { place })}
          formats={formats}
        />
      )}
      <ReminderFields name={`${path}.reminders`} meal={meal} />
    </Card>
  );
}
