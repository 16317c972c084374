import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import errorText from '../utils/errorText';

export type Extras = { undo?: () => Promise<unknown>; failed?: boolean };

const SHOWN_MS = { plain: 3500, withChoice: 7000 };

function show(message: string, extras: Extras): void {
  const long = extras.undo ?? extras.failed;
  Toast.show({
    type: 'message',
    text1: message,
    props: extras,
    visibilityTime: long ? SHOWN_MS.withChoice : SHOWN_MS.plain,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string, undo?: Extras['undo']): void {
  show(message, { undo });
}

/** The `catch` of any command that has no form to show its failure in. */
export function showFailure(error: unknown): void {
  show(errorText(error), { failed: true });
}
