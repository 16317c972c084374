import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { instantOf, localDate, localTime } from '../../core/data/time/calendar';
import { space } from '../../styles/theme';
import useTheme, { themedStyles } from '../../styles/useTheme';
import type { Formats } from '../../utils/formats';
import Tappable from '../Tappable';
import Field, { type FieldWords } from './Field';
import ThemedText from '../ThemedText';

export type PickerFieldProps = FieldWords & {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm. A browser gives '' while its field is half typed, so validate it. */
  value: string;
  onChange: (value: string) => void;
  /** The last date on offer. */
  maxDate?: string;
  formats: Formats;
};

const useStyles = themedStyles(({ surfaces }) => ({
  box: { ...surfaces.input, paddingHorizontal: space.m },
}));

const ANY_DATE = '2026-01-15';

export default function PickerField({
  mode,
  value,
  onChange,
  maxDate,
  formats,
  ...words
}: PickerFieldProps): ReactNode {
  const { scheme } = useTheme();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const isDate = mode === 'date';
  // In UTC every date and clock time exists once. But Android's calendar reads its last day in the
  // phone's zone, whatever zone it is given.
  const inPhoneZone = isDate && Platform.OS === 'android';
  const zone = inPhoneZone ? formats.zone : 'UTC';
  const shown = isDate ? formats.longDate(value) : formats.time(value);
  // Android reopens its dialog whenever a callback changes, so these two never do.
  const close = useLatestCallback(() => setOpen(false));
  const pick = useLatestCallback((_: unknown, picked: Date) => {
    // Android's dialog has now closed. The wheel on iOS stays.
    setOpen(Platform.OS === 'ios');
    onChange((isDate ? localDate : localTime)(picked.getTime(), zone));
  });
  return (
    <Field {...words}>
      <Tappable
        aria-label={words.label}
        aria-valuetext={shown}
        aria-expanded={open}
        style={styles.box}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(!open);
        }}
      >
        <ThemedText tone="primary">{shown}</ThemedText>
      </Tappable>
      {open && (
        <DateTimePicker
          testID="picker"
          mode={mode}
          display={Platform.OS === 'ios' ? 'spinner' : 'default'}
          themeVariant={scheme}
          is24Hour={formats.locale.uses24Hours}
          timeZoneName={inPhoneZone ? undefined : zone}
          value={
            new Date(
              isDate
                ? instantOf(value, '12:00', zone)
                : instantOf(ANY_DATE, value, zone),
            )
          }
          maximumDate={
            maxDate ? new Date(instantOf(maxDate, '12:00', zone)) : undefined
          }
          onDismiss={close}
          onValueChange={pick}
        />
      )}
    </Field>
  );
}
