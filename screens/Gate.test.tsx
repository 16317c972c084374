import { screen } from '@testing-library/react-native';
import { ask } from '../components/ask';
import { EMAIL } from '../tests/support/localDevice';
import { meanwhile, openApp } from '../tests/support/openApp';

jest.mock('../components/ask', () =>
  jest.requireActual('../components/ask.web'),
);

test("in a browser, a question goes with its account, so the next person can't read or answer it", async () => {
  const { device, server } = await openApp();
  const title = 'Is 61.0 kg right?';
  const answered = jest.fn();
  await meanwhile(() => {
    ask({ title, yes: 'Yes' }).then(answered, answered);
  });
  expect(screen.getByText(title)).toBeTruthy();

  server.expireTokens(EMAIL);
  await meanwhile(device.foreground);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeTruthy();
  expect(screen.queryByText(title)).toBeNull();
  expect(answered).not.toHaveBeenCalledWith(true);
});
