import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import type * as Phone from './Input';

/** Safari places the caret after the focus event, so the text is selected again, unless a key came first. */
function selectText(input: HTMLInputElement): void {
  input.select();
  const again = setTimeout(() => input.select());
  for (const type of ['keydown', 'input', 'blur'])
    input.addEventListener(type, () => clearTimeout(again), { once: true });
}

/**
 * react-native-web selects the text after a focus, and drops the focus after Enter, each by a timer.
 * A busy browser hands over waiting keys first, and what they typed would then be typed over or lost.
 */
export default function Input({
  selectTextOnFocus,
  onFocus,
  ...input
}: Phone.Props): ReactNode {
  return (
    <TextInput
      {...input}
      blurOnSubmit={false}
      onFocus={event => {
        if (selectTextOnFocus && event.target instanceof HTMLInputElement)
          selectText(event.target);
        onFocus?.(event);
      }}
    />
  );
}
