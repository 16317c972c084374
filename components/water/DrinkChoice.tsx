import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DrinkKey } from '../../core/models/drinks';
import { layout, space } from '../../styles/theme';
import useTheme, { themedStyles } from '../../styles/useTheme';
import Glyph from '../icons/Glyph';
import Tappable from '../Tappable';
import DrinkCircle from './DrinkCircle';
import DrinkGrid from './DrinkGrid';
import ThemedText from '../ThemedText';

type Props = { value: DrinkKey; onChange: (drink: DrinkKey) => void };

const useStyles = themedStyles(({ surfaces }) => ({
  box: { ...surfaces.input, ...layout.row, paddingHorizontal: space.m },
  name: { flex: 1 },
}));

/** A field that unfolds into the grid of drinks. */
export default function DrinkChoice({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const name = t(`water.drinks.${value}`);
  return (
    <View style={layout.stack}>
      <Tappable
        aria-label={t('water.chosenDrink', { drink: name })}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.box}
      >
        <DrinkCircle drink={value} size={28} />
        <ThemedText tone="primary" style={styles.name}>
          {name}
        </ThemedText>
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
