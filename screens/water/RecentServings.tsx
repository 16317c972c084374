import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ServingButton from './ServingButton';
import { servingKey } from '../../core/data/water/drinkLog';
import { DRINK_KEYS } from '../../core/models/drinks';
import { layout } from '../../styles/theme';
import useRecentServings from './useRecentServings';

type Props = { earlierDay: string | undefined };

function RecentServings({ earlierDay }: Props): ReactNode {
  const { t } = useTranslation();
  // In the grid's order, not by time, so that a button stays under the finger for a second tap.
  const servings = [...useRecentServings()].sort(
    (a, b) =>
      DRINK_KEYS.indexOf(a.iconId) - DRINK_KEYS.indexOf(b.iconId) ||
      a.volumeMl - b.volumeMl,
  );
  if (servings.length === 0) return null;
  return (
    <View role="group" aria-label={t('water.add.recent')} style={layout.tiles}>
      {servings.map(serving => (
        <ServingButton
          key={servingKey(serving)}
          serving={serving}
          earlierDay={earlierDay}
        />
      ))}
    </View>
  );
}

export default memo(RecentServings);
