import { changeEmail, signOut, signUp } from '../../store/account/commands';
import { selectIsPremium, selectUser } from '../../store/account/selectors';
import { editSettings } from '../../store/settings/commands';
import { selectSettings } from '../../store/settings/selectors';
import { POLL_MS } from '../../store/sync/saga';
import { selectLostWeighIns } from '../../store/weighIns/selectors';
import { putBack } from '../../store/weighIns/commands';
import { createWorld, EMAIL, PASSWORD, settle } from '../support/localDevice';
import { newPhone, weigh, weightsOn } from './phones';

const OTHER = 'other@example.com';
const AMERICAN = { weightUnit: 'lb', volumeUnit: 'oz' };

test('a new email and premium reach an open device with its next poll', async () => {
  const world = createWorld();
  const [a, b] = [
    await newPhone(world).signIn(),
    await newPhone(world).signIn(),
  ];
  await a.run(changeEmail({ email: OTHER, password: PASSWORD }));
  world.server.setPremium(OTHER);
  await b.advance(POLL_MS);
  expect(b.select(selectUser).email).toBe(OTHER);
  expect(b.select(selectIsPremium)).toBe(true);

  world.server.setPremium(OTHER, false);
  await b.advance(POLL_MS);
  expect(b.select(selectIsPremium)).toBe(false);

  world.server.calls.length = 0;
  await b.advance(POLL_MS);
  expect(new Set(world.server.calls)).toEqual(new Set(['sync']));
});

test('the units of a sign-up hold in another region, though its reply was lost', async () => {
  const world = createWorld();
  const first = newPhone(world, {
    locale: AMERICAN,
    fetch: (url, init) =>
      world.server
        .fetch(url, init)
        .then(() => Promise.reject(new Error('killed'))),
  });
  await settle();
  await expect(
    first.run(signUp({ email: OTHER, password: PASSWORD })),
  ).rejects.toThrow();

  const second = await newPhone(world).signIn(OTHER);
  expect(second.select(selectSettings)).toMatchObject(AMERICAN);
  await second.run(editSettings(() => ({ volumeUnit: 'ml' })));
  expect(world.server.user(OTHER)).toMatchObject({
    weightUnit: 'lb',
    volumeUnit: 'ml',
  });
});

test('an account without settings keeps the units on show at its first change', async () => {
  const world = createWorld();
  const a = await newPhone(world, { locale: AMERICAN }).signIn();
  expect(a.select(selectSettings)).toMatchObject(AMERICAN);
  await a.run(editSettings(() => ({ reminderSound: 'chime' })));
  const b = await newPhone(world).signIn();
  expect(b.select(selectSettings)).toMatchObject(AMERICAN);
});

test('a weigh-in that lost can be put back after signing out and in', async () => {
  const world = createWorld();
  const [a, b] = [
    await newPhone(world).signIn(),
    await newPhone(world).signIn(),
  ];
  a.goOffline();
  await a.run(weigh(70, '2026-03-01'));
  await a.run(weigh(90));
  await a.advance(1000);
  await b.run(weigh(90.4));
  await a.goOnline();
  await a.run(signOut());
  expect([...a.values.values()].join()).not.toContain('2026-03-01');

  await a.signIn();
  await a.run(putBack(a.select(selectLostWeighIns).map(({ lost }) => lost)));
  expect(await weightsOn(a)).toEqual([70, 90]);
  expect(world.server.records(EMAIL, 'weighIn')).toMatchObject([
    { weightKg: 70 },
    { weightKg: 90 },
  ]);
});
