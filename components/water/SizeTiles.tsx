import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DrinkKey, DrinkSize } from '../../core/models/drinks';
import { layout, radius, space } from '../../styles/theme';
import type { Formats } from '../../utils/formats';
import Glyph from '../icons/Glyph';
import Tappable from '../Tappable';
import DRINKS from './drinks';
import ThemedText from '../ThemedText';
import useTheme from '../../styles/useTheme';

type Props = {
  drink: DrinkKey;
  /** Smallest first. */
  sizes: DrinkSize[];
  formats: Formats;
  onPress: (size: DrinkSize) => void;
};

const GLYPH = { least: 26, most: 44 };

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '31.4%',
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingHorizontal: space.xs,
    paddingVertical: space.m,
    borderRadius: radius.m,
  },
  // Two rows of two look better than three and one.
  ofFour: { minWidth: '48%' },
  shelf: { height: GLYPH.most, justifyContent: 'flex-end' },
  amount: { textAlign: 'center' },
  label: { maxWidth: '100%', textAlign: 'center' },
});

/** A drink's sizes, each drawn larger than the one before. */
export default function SizeTiles({
  drink,
  sizes,
  formats,
  onPress,
}: Props): ReactNode {
  const { scheme, colors } = useTheme();
  const { glyph, color } = DRINKS[drink];
  const step = (GLYPH.most - GLYPH.least) / Math.max(sizes.length - 1, 2);
  // Coffee's brown would vanish on a dark sheet, so there the tile carries the colour.
  const dark = scheme === 'dark';
  const ground = { backgroundColor: `${color}${dark ? '4D' : '14'}` };
  return (
    <View style={layout.tiles}>
      {sizes.map((size, rank) => {
        const amount = formats.volume(size.volumeMl);
        return (
          <Tappable
            key={size.id}
            aria-label={`${size.label}, ${amount}`}
            onPress={() => onPress(size)}
            style={[styles.tile, ground, sizes.length === 4 && styles.ofFour]}
          >
            <View style={styles.shelf}>
              <Glyph
                name={glyph}
                color={dark ? colors.text.primary : color}
                size={Math.round(GLYPH.most - step * (sizes.length - 1 - rank))}
              />
            </View>
            <ThemedText variant="strong" style={styles.amount}>
              {amount}
            </ThemedText>
            <ThemedText variant="label" tone="secondary" style={styles.label}>
              {size.label}
            </ThemedText>
          </Tappable>
        );
      })}
    </View>
  );
}
