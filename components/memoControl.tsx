import { memo, type ComponentType, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { Handler } from './handler';

/** Like `memo`, for a control: a new `onPress` is used, but does not draw it again. */
export default function memoControl<Props extends { onPress: Handler }>(
  Control: (props: Props) => ReactNode,
): ComponentType<Props> {
  const Drawn = memo(Control) as ComponentType<Props>;
  return function MemoControl(props: Props): ReactNode {
    const { onPress } = props;
    return <Drawn {...props} onPress={useLatestCallback(onPress)} />;
  };
}
