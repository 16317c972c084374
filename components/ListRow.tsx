import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, layout, space, text } from '../styles/theme';
import type { Handler } from './handler';
import Glyph, { type GlyphName } from './icons/Glyph';
import GlyphCircle from './icons/GlyphCircle';
import Tappable from './Tappable';

type Props = {
  title: string;
  detail?: string;
  glyph?: GlyphName;
  color?: string;
  figure?: string;
  figureDetail?: string;
  /** Tags or more lines under the detail. */
  children?: ReactNode;
  onPress?: Handler;
  /** A fuller name for a screen reader. Without it the row's texts are read. */
  name?: string;
  /** Shows that the row leads to another screen. */
  chevron?: boolean;
  /** Controls at the right, outside the row's own tap area. */
  controls?: ReactNode;
};

const styles = StyleSheet.create({
  row: {
    ...layout.hairline,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
  },
  main: {
    ...layout.row,
    flex: 1,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  besideControls: { paddingRight: space.xs },
  // The figure drops under the words when large text leaves no room beside them.
  content: { ...layout.wrap, flex: 1, rowGap: 0 },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 'auto',
    maxWidth: '100%',
    gap: 2,
  },
  figures: {
    alignItems: 'flex-end',
    gap: 2,
    flexShrink: 1,
    marginLeft: 'auto',
  },
  controls: { ...layout.row, gap: 0, paddingRight: space.s },
});

export default function ListRow({
  title,
  detail,
  glyph,
  color,
  figure,
  figureDetail,
  children,
  onPress,
  name,
  chevron,
  controls,
}: Props): ReactNode {
  const style = [styles.main, Boolean(controls) && styles.besideControls];
  const content = (
    <>
      {glyph && <GlyphCircle name={glyph} color={color} />}
      <View style={styles.content}>
        <View style={[styles.words, figure !== undefined && { flexBasis: 96 }]}>
          <Text style={text.name}>{title}</Text>
          {Boolean(detail) && <Text style={text.muted}>{detail}</Text>}
          {children}
        </View>
        {figure !== undefined && (
          <View style={styles.figures}>
            <Text style={text.strong}>{figure}</Text>
            {figureDetail !== undefined && (
              <Text style={text.muted}>{figureDetail}</Text>
            )}
          </View>
        )}
      </View>
      {chevron && <Glyph name="chevron-right" color={colors.text.muted} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Tappable aria-label={name} onPress={() => onPress()} style={style}>
          {content}
        </Tappable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {Boolean(controls) && <View style={styles.controls}>{controls}</View>}
    </View>
  );
}
