import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { DRINK_KEYS, type DrinkKey } from '../../core/models/drinks';
import { PAGE_WIDTH, radius, space } from '../../styles/theme';
import { themedStyles } from '../../styles/useTheme';
import Tappable from '../Tappable';
import DrinkCircle from './DrinkCircle';
import DRINKS from './drinks';
import ThemedText from '../ThemedText';

type Props = {
  onPress: (drink: DrinkKey) => void;
  onLongPress?: (drink: DrinkKey) => void;
  /** Makes the grid a choice of one. */
  chosen?: DrinkKey;
};

const COLUMNS = [7, 5, 4, 3, 2];
/** The page's margins and the card's padding, less what the grid takes back. */
const AROUND = 4 * space.l - 2 * space.s;
const LONGEST_NAME: DrinkKey = 'smoothie';
/** Its width at the standard text size, at most. */
const NAME_WIDTH = 60;

const useStyles = themedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.s },
  cell: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.s,
    borderRadius: radius.m,
  },
  chosen: {
    backgroundColor: colors.tint.blue,
    boxShadow: `inset 0 0 0 2px ${colors.fill.blue}`,
  },
  name: { fontWeight: '500' },
}));

/** The fourteen drinks, in as many columns as the longest name allows. */
export default function DrinkGrid({
  onPress,
  onLongPress,
  chosen,
}: Props): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const [nameWidth, setNameWidth] = useState(0);
  const room = Math.min(width, PAGE_WIDTH) - AROUND;
  const cell = Math.max(NAME_WIDTH * fontScale, nameWidth) + space.xs;
  const columns = COLUMNS.find(count => count * cell <= room) ?? 1;
  // A little under its share, or rounding would push a row's last cell onto the next.
  const share = { minWidth: `${99.9 / columns}%` } as const;

  return (
    <View
      role={chosen ? 'radiogroup' : 'group'}
      aria-label={chosen ? 'Drink' : 'Drinks'}
      style={styles.grid}
    >
      {DRINK_KEYS.map(drink => (
        <Tappable
          key={drink}
          role={chosen ? 'radio' : 'button'}
          aria-label={DRINKS[drink].name}
          aria-checked={chosen && drink === chosen}
          onPress={() => onPress(drink)}
          onLongPress={onLongPress && (() => onLongPress(drink))}
          style={[styles.cell, share, drink === chosen && styles.chosen]}
        >
          <DrinkCircle drink={drink} size={48} />
          <ThemedText
            variant="small"
            tone="secondary"
            style={styles.name}
            onLayout={
              drink === LONGEST_NAME
                ? ({ nativeEvent: { layout } }) =>
                    setNameWidth(layout.width > NAME_WIDTH ? layout.width : 0)
                : undefined
            }
          >
            {DRINKS[drink].name}
          </ThemedText>
        </Tappable>
      ))}
    </View>
  );
}
