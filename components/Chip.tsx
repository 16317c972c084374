import type { ReactNode } from 'react';
import { radius, space } from '../styles/theme';
import { themedStyles } from '../styles/useTheme';
import type { Handler } from './handler';
import memoControl from './memoControl';
import Tappable from './Tappable';
import ThemedText from './ThemedText';

type Props = {
  label: string;
  onPress: Handler;
  /** A fuller name for a screen reader. */
  name?: string;
  /** Without it the chip is a plain button. */
  chosen?: boolean;
  /** Choosing it gives up the others of its group. */
  exclusive?: boolean;
  disabled?: boolean;
};

const useStyles = themedStyles(({ colors }) => ({
  chip: {
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.m,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  chosen: { backgroundColor: colors.fill.blue, borderColor: colors.fill.blue },
}));

function Chip({
  label,
  onPress,
  name = label,
  chosen,
  exclusive,
  disabled,
}: Props): ReactNode {
  const styles = useStyles();
  const choice = exclusive ? 'radio' : 'checkbox';
  return (
    <Tappable
      role={chosen === undefined ? 'button' : choice}
      aria-label={name}
      aria-checked={chosen}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, chosen && styles.chosen]}
    >
      <ThemedText variant="label" tone={chosen ? 'onColor' : 'secondary'}>
        {label}
      </ThemedText>
    </Tappable>
  );
}

export default memoControl(Chip);
