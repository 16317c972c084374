import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { DayMeal } from '../../core/models/meals';
import { colors, layout, text } from '../../styles/theme';
import GlyphButton from '../GlyphButton';
import type { Handler } from '../handler';
import ListRow from '../ListRow';
import Tag from '../Tag';

const { fill } = colors;

const LOOKS = {
  upcoming: { glyph: 'silverware-fork-knife', color: fill.blue, tone: 'blue' },
  eaten: { glyph: 'check', color: fill.green, tone: 'green' },
  skipped: { glyph: 'debug-step-over', color: fill.grey, tone: 'grey' },
  missed: { glyph: 'clock-outline', color: fill.grey, tone: 'orange' },
} as const;

type Props = {
  label: string;
  time: string;
  status: DayMeal['status'];
  extra: boolean;
  onEdit: () => void;
  onMark: Handler<['eaten' | 'skipped' | 'upcoming']>;
};

const styles = StyleSheet.create({
  facts: { ...layout.wrap, columnGap: 6, rowGap: 2 },
  time: { ...text.label, fontWeight: '600', color: colors.text.blue },
});

export default function MealListRow({
  label,
  time,
  status,
  extra,
  onEdit,
  onMark,
}: Props): ReactNode {
  const { glyph, color, tone } = LOOKS[status];
  const controls =
    status === 'eaten' || status === 'skipped' ? (
      <GlyphButton
        name={`Undo ${label} ${status}`}
        glyph="undo"
        color={colors.text.muted}
        onPress={() => onMark('upcoming')}
      />
    ) : (
      <>
        <GlyphButton
          name={`Skip ${label}`}
          glyph="close-circle-outline"
          color={colors.text.muted}
          onPress={() => onMark('skipped')}
        />
        <GlyphButton
          name={`Mark ${label} eaten`}
          glyph="check-circle-outline"
          color={colors.text.green}
          onPress={() => onMark('eaten')}
        />
      </>
    );
  return (
    <ListRow
      title={label}
      glyph={glyph}
      color={color}
      name={`${label}, ${time}, ${status}${extra ? ', extra' : ''}. Change time`}
      onPress={onEdit}
      controls={controls}
    >
      <View style={styles.facts}>
        <Text style={styles.time}>{time}</Text>
        <Tag label={status} tone={tone} />
        {extra && <Tag label="extra" />}
      </View>
    </ListRow>
  );
}
