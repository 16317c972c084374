import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Button from './Button';
import ToastHost from './ToastHost';

test('a press whose promise fails says why', async () => {
  render(
    <>
      <Button
        label="Send"
        onPress={() => Promise.reject(new Error('No room.'))}
      />
      <ToastHost />
    </>,
  );
  await act(async () => fireEvent.press(screen.getByRole('button')));
  expect(screen.getByRole('alert')).toHaveTextContent('No room.');
});
