import equal from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GlyphName } from '../../components/icons/Glyph';
import ListRow from '../../components/ListRow';
import Tag from '../../components/Tag';
import { shownChange } from '../../core/data/units/units';
import type { WeighInLine } from '../../store/weighIns/selectors';
import { radius, space } from '../../styles/theme';
import { spoken, type Formats } from '../../utils/formats';
import RefusedNotice from './RefusedNotice';

type Props = {
  line: WeighInLine;
  formats: Formats;
  onEdit: (date: string) => void;
};

function arrowOf(change: number): GlyphName {
  if (change < 0) return 'arrow-bottom-right';
  if (change > 0) return 'arrow-top-right';
  return 'arrow-right';
}

const styles = StyleSheet.create({
  monthEnd: {
    borderBottomLeftRadius: radius.m,
    borderBottomRightRadius: radius.m,
    overflow: 'hidden',
    marginBottom: space.l,
  },
});

function WeighInRow({
  line: { weighIn, previousKg, unsent, endsMonth },
  formats,
  onEdit,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { date, weightKg, note } = weighIn;
  const [day, weight] = [formats.weekdayAndDay(date), formats.weight(weightKg)];
  const first = previousKg === undefined;
  const change = first
    ? t('weighIns.history.firstEntry')
    : formats.changeBetween(previousKg, weightKg);
  const state =
    unsent &&
    (unsent.failure
      ? t('weighIns.history.refused')
      : t('weighIns.history.waiting'));
  return (
    <View style={endsMonth && styles.monthEnd}>
      <ListRow
        glyph={
          first
            ? 'flag-variant'
            : arrowOf(shownChange(previousKg, weightKg, formats.weightUnit))
        }
        title={day}
        detail={note}
        figure={weight}
        figureDetail={change}
        name={[day, spoken(weight), spoken(change), note, state]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onEdit(date)}
      >
        {state && <Tag label={state} tone={unsent.failure ? 'red' : 'grey'} />}
      </ListRow>
      {unsent?.failure && <RefusedNotice date={date} why={unsent.failure} />}
    </View>
  );
}

// A save makes its whole month's lines anew.
export default memo(WeighInRow, equal);
