import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Tappable from '../../components/Tappable';
import ThemedText from '../../components/ThemedText';
import useFormats from '../../context/useFormats';
import { STARTERS, type Starter } from '../../core/data/meals/starters';
import { layout, radius, space } from '../../styles/theme';
import { themedStyles } from '../../styles/useTheme';
import useNewSchedule from './useNewSchedule';

const useStyles = themedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: 140,
    gap: 2,
    padding: space.m,
    justifyContent: 'space-between',
    borderRadius: radius.m,
    backgroundColor: colors.tint.blue,
  },
}));

/** Ready-made schedules, for a card. Each opens in the editor, where it can be saved as it is. */
function Starters(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const { openStarter } = useNewSchedule();
  const detailOf = (starter: Starter): string => {
    const { type, meals } = STARTERS[starter];
    if (type === 'hourly') return t('meals.starters.fromFirstMeal');
    const [first = '', ...later] = Object.values(meals).map(formats.time);
    return t('meals.schedules.span', { first, last: later.at(-1) ?? first });
  };
  return (
    <View
      role="group"
      aria-label={t('meals.starters.title')}
      style={layout.tiles}
    >
      {(Object.keys(STARTERS) as Starter[]).map(starter => {
        const name = t(`meals.starters.names.${starter}`);
        const detail = detailOf(starter);
        return (
          <Tappable
            key={starter}
            aria-label={t('meals.starters.startWith', { name, detail })}
            onPress={() => openStarter(starter)}
            style={styles.tile}
          >
            <ThemedText variant="strong" tone="blue">
              {name}
            </ThemedText>
            <ThemedText variant="muted">{detail}</ThemedText>
          </Tappable>
        );
      })}
    </View>
  );
}

export default memo(Starters);
