import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { layout, space, text } from '../styles/theme';
import Heading from './Heading';
import type { GlyphName } from './icons/Glyph';
import GlyphCircle from './icons/GlyphCircle';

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

const styles = StyleSheet.create({
  card: { ...layout.card, gap: space.m, paddingTop: space.xxl },
  words: { alignItems: 'center', gap: space.s, paddingBottom: space.m },
  title: { ...text.title, textAlign: 'center', marginTop: space.s },
  message: { ...text.body, textAlign: 'center' },
});

export default function EmptyState({
  glyph,
  color,
  title,
  message,
  level = 2,
  children,
}: Props): ReactNode {
  return (
    <View style={styles.card}>
      <View style={styles.words}>
        <GlyphCircle name={glyph} color={color} size={64} />
        <Heading level={level} style={styles.title}>
          {title}
        </Heading>
        {message !== undefined && <Text style={styles.message}>{message}</Text>}
      </View>
      {children}
    </View>
  );
}
