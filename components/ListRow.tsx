import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout, space } from '../styles/theme';
import useTheme, { themedStyles } from '../styles/useTheme';
import type { Handler } from './handler';
import Glyph, { type GlyphName } from './icons/Glyph';
import GlyphCircle from './icons/GlyphCircle';
import Tappable from './Tappable';
import ThemedText from './ThemedText';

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
  /** A wide control, in a row without `onPress`. It drops under the words when they need the room. */
  aside?: ReactNode;
  /** Controls at the right, outside the row's own tap area. */
  controls?: ReactNode;
};

const useStyles = themedStyles(({ colors, surfaces }) => ({
  row: {
    ...surfaces.hairline,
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
}));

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
  aside,
  controls,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const style = [styles.main, Boolean(controls) && styles.besideControls];
  const content = (
    <>
      {glyph && <GlyphCircle name={glyph} color={color} />}
      <View style={styles.content}>
        <View style={[styles.words, figure !== undefined && { flexBasis: 96 }]}>
          <ThemedText variant="name">{title}</ThemedText>
          {Boolean(detail) && <ThemedText variant="muted">{detail}</ThemedText>}
          {children}
        </View>
        {figure !== undefined && (
          <View style={styles.figures}>
            <ThemedText variant="strong">{figure}</ThemedText>
            {figureDetail !== undefined && (
              <ThemedText variant="muted">{figureDetail}</ThemedText>
            )}
          </View>
        )}
        {aside}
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
