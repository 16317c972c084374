import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { colors } from '../../styles/theme';
import type { Formats } from '../../utils/formats';
import Card from '../Card';
import TextField from '../forms/TextField';
import GlyphButton from '../GlyphButton';
import ReminderFields from './ReminderFields';
import TimeField from '../forms/TimeField';

type Props = {
  index: number;
  hourly: boolean;
  formats: Formats;
  /** Missing for a schedule's only meal. */
  onRemove?: () => void;
};

/** One meal of the surrounding schedule form. */
export default function MealFields({
  index,
  hourly,
  formats,
  onRemove,
}: Props): ReactNode {
  const { control } = useFormContext();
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
        control={control}
        name={`${path}.label`}
        label="Label"
        aria-label={`${meal} label`}
        placeholder={index === 0 ? 'Such as Breakfast' : undefined}
      />
      {hourly ? (
        <TextField
          control={control}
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
