import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { DRINK_KEYS, type DrinkKey } from '../../core/models/drinks';
import { PAGE_WIDTH, radius, space } from '../../styles/theme';
import { themedStyles } from '../../styles/useTheme';
import Tappable from '../Tappable';
import DrinkCircle from './DrinkCircle';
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
/** Most names are narrower than this at the standard text size. */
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
function DrinkGrid({ onPress, onLongPress, chosen }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const [wideNames, setWideNames] = useState<Partial<Record<DrinkKey, number>>>(
    {},
  );
  const measure = (drink: DrinkKey, nameWidth: number): void => {
    if (nameWidth > NAME_WIDTH || drink in wideNames)
      setWideNames(others => ({ ...others, [drink]: nameWidth }));
  };
  const room = Math.min(width, PAGE_WIDTH) - AROUND;
  const cell =
    Math.max(NAME_WIDTH * fontScale, ...Object.values(wideNames)) + space.xs;
  const columns = COLUMNS.find(count => count * cell <= room) ?? 1;
  // A little under its share, or rounding would push a row's last cell onto the next.
  const share = { minWidth: `${99.9 / columns}%` } as const;

  return (
    <View
      role={chosen ? 'radiogroup' : 'group'}
      aria-label={chosen ? t('water.drink') : t('water.allDrinks')}
      style={styles.grid}
    >
      {DRINK_KEYS.map(drink => (
        <Tappable
          key={drink}
          role={chosen ? 'radio' : 'button'}
          aria-label={t(`water.drinks.${drink}`)}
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
            onLayout={({ nativeEvent }) =>
              measure(drink, nativeEvent.layout.width)
            }
          >
            {t(`water.drinks.${drink}`)}
          </ThemedText>
        </Tappable>
      ))}
    </View>
  );
}

export default memo(DrinkGrid);
