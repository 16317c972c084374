import { memo, type ReactNode } from 'react';
import { radius, space } from '../styles/theme';
import useTheme, { themedStyles } from '../styles/useTheme';
import type { Colors } from '../styles/colors';
import ThemedText from './ThemedText';

type Props = { label: string; tone?: keyof Colors['tint'] | 'grey' };

const useStyles = themedStyles(({ colors }) => ({
  tag: {
    fontWeight: '600',
    alignSelf: 'flex-start',
    overflow: 'hidden',
    borderRadius: radius.s,
    paddingHorizontal: space.s,
    paddingVertical: 2,
  },
  grey: { color: colors.text.secondary, backgroundColor: colors.page },
}));

function Tag({ label, tone = 'grey' }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const toned =
    tone === 'grey'
      ? styles.grey
      : { color: colors.text[tone], backgroundColor: colors.tint[tone] };
  return (
    <ThemedText variant="small" style={[styles.tag, toned]}>
      {label}
    </ThemedText>
  );
}

export default memo(Tag);
