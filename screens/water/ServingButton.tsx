import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import useFormats from '../../context/useFormats';
import type { Serving } from '../../core/data/water/drinkLog';
import { colors, layout, radius, space, text } from '../../styles/theme';
import Glyph from '../../components/icons/Glyph';
import Tappable from '../../components/Tappable';
import DrinkCircle from '../../components/water/DrinkCircle';
import DRINKS from '../../components/water/drinks';
import { servingWords } from '../../components/water/waterWords';
import useDrinkLogger from './useDrinkLogger';

type Props = { serving: Serving; earlierDay?: string };

const styles = StyleSheet.create({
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
  amount: { ...text.label, fontWeight: '600', color: colors.text.primary },
  name: { ...text.small, color: colors.text.secondary },
});

/** Logs a drink of one size in one tap. Two share a row where they fit. */
export default function ServingButton({
  serving,
  earlierDay,
}: Props): ReactNode {
  const formats = useFormats();
  const log = useDrinkLogger();
  return (
    <Tappable
      aria-label={`Log ${servingWords(serving, formats)}`}
      onPress={() => log(serving, earlierDay)}
      style={styles.button}
    >
      <DrinkCircle drink={serving.iconId} size={28} />
      <View style={styles.words}>
        <Text style={styles.name}>{DRINKS[serving.iconId].name}</Text>
        <Text style={styles.amount}>{formats.volume(serving.volumeMl)}</Text>
      </View>
      <Glyph name="plus" color={colors.text.blue} size={16} />
    </Tappable>
  );
}
