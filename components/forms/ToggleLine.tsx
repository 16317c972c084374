import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/theme';
import ThemedText from '../ThemedText';
import Toggle from './Toggle';

type Props = Omit<ComponentProps<typeof Toggle>, 'name'> & {
  label: string;
  /** A fuller name for a screen reader. */
  name?: string;
};

/** A switch with its label, among a form's fields. */
export default function ToggleLine({
  label,
  name = label,
  ...toggle
}: Props): ReactNode {
  return (
    <View style={layout.row}>
      <ThemedText variant="name" style={layout.fill}>
        {label}
      </ThemedText>
      <Toggle name={name} {...toggle} />
    </View>
  );
}
