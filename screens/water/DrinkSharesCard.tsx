import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormats from '../../context/useFormats';
import type { DrinkShare } from '../../core/data/water/waterHistory';
import { radius, space } from '../../styles/theme';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import DRINKS from '../../components/water/drinks';

type Props = { shares: DrinkShare[] };

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 14,
    margin: space.l,
    marginTop: 0,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
});

function DrinkSharesCard({ shares }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Card title={t('water.history.shares')} flush>
      <View style={styles.bar}>
        {shares.map(({ drink, totalMl }) => (
          <View
            key={drink}
            style={{ flex: totalMl, backgroundColor: DRINKS[drink].color }}
          />
        ))}
      </View>
      {shares.map(({ drink, totalMl, percent }) => (
        <ListRow
          key={drink}
          glyph={DRINKS[drink].glyph}
          color={DRINKS[drink].color}
          title={t(`water.drinks.${drink}`)}
          detail={formats.volume(totalMl)}
          figure={t('water.percent', { percent: percent > 0 ? percent : '<1' })}
        />
      ))}
    </Card>
  );
}

export default memo(DrinkSharesCard);
