import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../styles/theme';
import { themedStyles } from '../styles/useTheme';
import Heading from './Heading';
import type { GlyphName } from './icons/Glyph';
import GlyphCircle from './icons/GlyphCircle';
import ThemedText from './ThemedText';

type Props = {
  glyph: GlyphName;
  color?: string;
  title: string;
  message?: string;
  /** 1 where it is all that the screen shows. */
  level?: 1 | 2;
  /** What to do next. */
  children?: ReactNode;
};

const useStyles = themedStyles(({ surfaces }) => ({
  card: { ...surfaces.card, gap: space.m, paddingTop: space.xxl },
  words: { alignItems: 'center', gap: space.s, paddingBottom: space.m },
  title: { textAlign: 'center', marginTop: space.s },
  message: { textAlign: 'center' },
}));

export default function EmptyState({
  glyph,
  color,
  title,
  message,
  level = 2,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.words}>
        <GlyphCircle name={glyph} color={color} size={64} />
        <Heading level={level} variant="title" style={styles.title}>
          {title}
        </Heading>
        {message !== undefined && (
          <ThemedText style={styles.message}>{message}</ThemedText>
        )}
      </View>
      {children}
    </View>
  );
}
