import { screen } from '@testing-library/react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { openApp } from '../../tests/support/openApp';

test('Welcome scrolls below the status bar, not under it', async () => {
  useSafeAreaInsets.mockReturnValue({ top: 47, right: 0, bottom: 0, left: 0 });
  await openApp({ signedIn: false });
  const boxes = [];
  for (let box = screen.getByText('Welcome'); box; box = box.parent)
    if (typeof box.type === 'string') boxes.push(box);
  const scroller = boxes.findIndex(({ type }) => type === 'RCTScrollView');
  expect(boxes[scroller + 1]).toHaveStyle({ paddingTop: 47 });
});
