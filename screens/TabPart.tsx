import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** A browser keeps the other tabs in the page, where the keyboard would reach them. */
export default function TabPart(props: ViewProps): ReactNode {
  const inBrowser = { inert: !useIsFocused() };
  return <View {...props} {...inBrowser} />;
}
