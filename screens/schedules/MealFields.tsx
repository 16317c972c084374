import type { ReactNode } from 'react';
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
  const { colors } = useTheme();
  const formats = useFormats();
  const [path, meal] = [`meals.${index}`, `Meal ${index + 1}`];
  return (
    <Card
      title={meal}
      action={
        onRemove && (
          <GlyphButton
            name={`Remove ${meal}`}
            glyph="trash-can-outline"
            color={colors.text.red}
            onPress={onRemove}
          />
        )
      }
    >
      <TextField
        name={`${path}.label`}
        label="Label"
        aria-label={`${meal} label`}
        placeholder={index === 0 ? 'Such as Breakfast' : undefined}
      />
      {hourly ? (
        <TextField
          name={`${path}.offset`}
          label="Time after the first meal"
          aria-label={`${meal} minutes after the first meal`}
          unit="min"
          inputMode="numeric"
          selectTextOnFocus
        />
      ) : (
        <TimeField
          name={`${path}.time`}
          label={`${meal} time`}
          formats={formats}
        />
      )}
      <ReminderFields name={`${path}.reminders`} meal={meal} />
    </Card>
  );
}
