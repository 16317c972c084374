import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors, radius, space, text } from '../styles/theme';

type Props = { label: string; tone?: keyof typeof colors.tint | 'grey' };

const styles = StyleSheet.create({
  tag: {
    ...text.small,
    fontWeight: '600',
    alignSelf: 'flex-start',
    overflow: 'hidden',
    borderRadius: radius.s,
    paddingHorizontal: space.s,
    paddingVertical: 2,
  },
  grey: { color: colors.text.secondary, backgroundColor: colors.page },
});

export default function Tag({ label, tone = 'grey' }: Props): ReactNode {
  const toned =
    tone === 'grey'
      ? styles.grey
      : { color: colors.text[tone], backgroundColor: colors.tint[tone] };
  return <Text style={[styles.tag, toned]}>{label}</Text>;
}
