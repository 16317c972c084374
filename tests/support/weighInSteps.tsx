import { screen } from '@testing-library/react-native';
import { createWorld, EMAIL } from './localDevice';
import { openApp, pick, tap, typeInto } from './openApp';

/** Opens the Weigh-ins tab of an account that has these entries. */
export async function openLog(
  log = [],
  { world = createWorld(), ...rest } = {},
) {
  log.forEach(record => world.server.put(EMAIL, 'weighIn', record));
  const app = await openApp({ world, ...rest });
  await tap('Weigh-ins');
  return app;
}

export async function addWeighIn(weight, date) {
  await tap('Add weigh-in');
  await typeInto(/^Weight \(/, weight);
  if (date) await pick('Date', date);
  await tap('Save');
}

/** The list's rows as a screen reader names them, without the weekday. */
export const rows = () =>
  screen
    .queryAllByLabelText(/^\w{3},? \d+ \w+, [\d.,]+ (kg|lb),/)
    .map(row => row.props.accessibilityLabel.replace(/^\S+ /, ''));

/** The live weigh-ins on the server, as kg by date. */
export const inCloud = server =>
  Object.fromEntries(
    server
      .records(EMAIL, 'weighIn')
      .filter(({ deletedAt }) => !deletedAt)
      .map(({ date, weightKg }) => [date, weightKg]),
  );
