import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import Field from './Field';

test('VoiceOver is told of an error once, when it appears', () => {
  const field = error => (
    <Field label="Weight" error={error}>
      {null}
    </Field>
  );
  const { rerender } = render(field(undefined));
  rerender(field('Too low.'));
  rerender(field('Too low.'));
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls,
  ).toEqual([['Too low.', { queue: true }]]);
});
