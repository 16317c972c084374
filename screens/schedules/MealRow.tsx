import equal from 'fast-deep-equal';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Glyph from '../../components/icons/Glyph';
import Tappable from '../../components/Tappable';
import ThemedText from '../../components/ThemedText';
import useFormats from '../../context/useFormats';
import type { MealRow as Meal } from '../../core/data/meals/mealForms';
import { layout, space } from '../../styles/theme';
import useTheme, { themedStyles } from '../../styles/useTheme';
import MealFields, { type MealFieldsProps } from './MealFields';
import { reminderWords, typedPlaceWords } from './scheduleWords';

type Props = MealFieldsProps & {
  meal: Meal;
  startsOpen: boolean;
  wrong: boolean;
};

const useStyles = themedStyles(() => ({
  head: {
    ...layout.row,
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  line: { ...layout.wrap, justifyContent: 'space-between', rowGap: 0 },
}));

/** A meal in two lines, which open onto its fields. */
function MealRow({ meal, startsOpen, wrong, ...fields }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, surfaces } = useTheme();
  const formats = useFormats();
  const [open, setOpen] = useState(startsOpen);
  // It stays open once mended, since the person may still be typing.
  if (wrong && !open) setOpen(true);
  const numbered = t('meals.editor.meal', { place: fields.index + 1 });
  const label = meal.label.trim();
  const when = typedPlaceWords(meal, fields.hourly, formats, t);
  const reminders = reminderWords(meal, t);
  return (
    <View style={surfaces.hairline}>
      <Tappable
        aria-label={[numbered, label, when, reminders]
          .filter(Boolean)
          .join(', ')}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.head}
      >
        <View style={layout.fill}>
          <View style={styles.line}>
            <ThemedText variant="name">{label || numbered}</ThemedText>
            <ThemedText variant="strong">{when}</ThemedText>
          </View>
          <ThemedText variant="muted">{reminders}</ThemedText>
        </View>
        <Glyph
          name={open ? 'chevron-up' : 'chevron-down'}
          color={colors.text.muted}
        />
      </Tappable>
      {open && <MealFields {...fields} />}
    </View>
  );
}

// The form copies every meal at each change.
export default memo(MealRow, equal);
