import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useFormats from '../../context/useFormats';
import type { Serving } from '../../core/data/water/drinkLog';
import { layout, radius, space } from '../../styles/theme';
import useTheme, { themedStyles } from '../../styles/useTheme';
import Glyph from '../../components/icons/Glyph';
import Tappable from '../../components/Tappable';
import DrinkCircle from '../../components/water/DrinkCircle';
import servingWords from '../../store/water/servingWords';
import ThemedText from '../../components/ThemedText';
import useDrinkLogger from './useDrinkLogger';

type Props = { serving: Serving; earlierDay?: string };

const useStyles = themedStyles(({ colors }) => ({
  button: {
    ...layout.row,
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: 6,
    paddingVertical: space.s,
    borderRadius: radius.m,
    backgroundColor: colors.tint.blue,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  amount: { fontWeight: '600' },
}));

/** Logs a drink of one size in one tap. Two share a row where they fit. */
export default function ServingButton({
  serving,
  earlierDay,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const formats = useFormats();
  const log = useDrinkLogger();
  return (
    <Tappable
      repeats
      aria-label={t('water.add.serving', {
        serving: servingWords(serving, formats, t),
      })}
      onPress={() => log(serving, earlierDay)}
      style={styles.button}
    >
      <DrinkCircle drink={serving.iconId} size={28} />
      <View style={styles.words}>
        <ThemedText variant="small" tone="secondary">
          {t(`water.drinks.${serving.iconId}`)}
        </ThemedText>
        <ThemedText variant="label" tone="primary" style={styles.amount}>
          {formats.volume(serving.volumeMl)}
        </ThemedText>
      </View>
      <Glyph name="plus" color={colors.text.blue} size={16} />
    </Tappable>
  );
}
