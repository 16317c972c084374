import { screen } from '@testing-library/react-native';
import { EMAIL, PASSWORD } from './localDevice';
import { answer, tap, typeInto } from './openApp';

export async function enter(
  email = EMAIL,
  password = PASSWORD,
  button = 'Sign in',
) {
  await typeInto('Email', email);
  await typeInto('Password', password);
  await tap(button);
}

export async function signUpAs(email, password = PASSWORD) {
  await tap('Create an account');
  await enter(email, password, 'Sign up');
}

export async function openAccount() {
  await tap('Settings');
  await tap(/^Account, /);
}

export async function signOut(reply = 'Sign out') {
  await tap('Settings');
  await tap('Sign out');
  await answer(reply);
}

/** Logs today's weight in an account that has none near it. */
export async function weigh(kg) {
  await tap('Weigh-ins');
  await tap('Add weigh-in');
  await typeInto('Weight (kg)', kg);
  await tap('Save');
}

export const alerts = () =>
  screen.queryAllByRole('alert').map(alert => alert.props.children);

export const isInside = () =>
  screen.queryByRole('button', { name: 'Settings' }) !== null;

/** Every key and value that a device has stored. */
export const storedOn = device => JSON.stringify([...device.values]);

export const callsTo = (server, name) =>
  server.calls.filter(call => call === name).length;
