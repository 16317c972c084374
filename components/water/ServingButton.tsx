import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { Serving } from '../../core/data/water/drinkLog';
import { colors, layout, radius, space, text } from '../../styles/theme';
import type { Formats } from '../../utils/formats';
import type { Handler } from '../handler';
import Glyph from '../icons/Glyph';
import Tappable from '../Tappable';
import DrinkCircle from './DrinkCircle';
import DRINKS from './drinks';
import { servingWords } from './waterWords';

type Props = { serving: Serving; formats: Formats; onPress: Handler };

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
  formats,
  onPress,
}: Props): ReactNode {
  return (
    <Tappable
      aria-label={`Log ${servingWords(serving, formats)}`}
      onPress={() => onPress()}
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
