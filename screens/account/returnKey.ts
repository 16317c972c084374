import { Platform, type TextInputProps } from 'react-native';

/** What a phone's return key does in a field. In a browser Enter submits the form from any field. */
export default function returnKey(
  kind: 'next' | 'go',
  action: () => void,
): TextInputProps {
  // react-native-web would drop the focus, also from a field that was just refused.
  if (Platform.OS === 'web') return { blurOnSubmit: false };
  return {
    returnKeyType: kind,
    submitBehavior: kind === 'next' ? 'submit' : 'blurAndSubmit',
    onSubmitEditing: () => action(),
  };
}
