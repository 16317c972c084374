import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps } from 'react-native';
import Input from '../../components/forms/Input';
import useAutoFocus from '../../components/forms/useAutoFocus';
import ThemedText from '../../components/ThemedText';
import useTheme from '../../styles/useTheme';

type Props = TextInputProps & {
  /** The label of the field that it stands in. */
  label: string;
};

const STONE_SYMBOL = 'st';

const styles = StyleSheet.create({
  input: { flex: 0.6, minWidth: 0, minHeight: 46 },
});

/** The box for whole stones, which stands before a weight field's pounds. */
export default function StonesInput({
  label,
  style,
  autoFocus,
  ...input
}: Props): ReactNode {
  const { t } = useTranslation();
  const focus = useAutoFocus(autoFocus);
  return (
    <>
      <Input
        {...input}
        {...focus}
        aria-label={t('weight.boxes.stones', { label })}
        keyboardAppearance={useTheme().scheme}
        inputMode="numeric"
        style={[style, styles.input]}
      />
      <ThemedText aria-hidden tone="muted">
        {STONE_SYMBOL}
      </ThemedText>
    </>
  );
}
