import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { DrinkKey } from '../../core/models/drinks';
import { colors, layout, space, text } from '../../styles/theme';
import Glyph from '../icons/Glyph';
import Tappable from '../Tappable';
import DrinkCircle from './DrinkCircle';
import DrinkGrid from './DrinkGrid';
import DRINKS from './drinks';

type Props = { value: DrinkKey; onChange: (drink: DrinkKey) => void };

const styles = StyleSheet.create({
  box: { ...layout.input, ...layout.row, paddingHorizontal: space.m },
  name: { ...text.body, flex: 1, color: colors.text.primary },
});

/** A field that unfolds into the grid of drinks. */
export default function DrinkChoice({ value, onChange }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const { name } = DRINKS[value];
  return (
    <View style={layout.stack}>
      <Tappable
        aria-label={`Drink: ${name}`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.box}
      >
        <DrinkCircle drink={value} size={28} />
        <Text style={styles.name}>{name}</Text>
        <Glyph
          name={open ? 'chevron-up' : 'chevron-down'}
          color={colors.text.muted}
        />
      </Tappable>
      {open && (
        <DrinkGrid
          chosen={value}
          onPress={drink => {
            onChange(drink);
            setOpen(false);
          }}
        />
      )}
    </View>
  );
}
