import { Refusal } from './refusals';

test('a refusal keeps its key, field and values, and sends only a code and a message', () => {
  const refusal = new Refusal('tooManyBytes', { values: { max: 64 } });
  expect([refusal.key, refusal.field, refusal.values]).toEqual([
    'tooManyBytes',
    'body',
    { max: 64 },
  ]);
  expect(refusal.toReply()).toEqual({
    status: 413,
    error: { code: 'too_large', message: 'body: Send at most 64 bytes.' },
  });
});

test("a caller's text in a value stays text", () => {
  const fault = 'name: $& {{max}}';
  expect(new Refusal('invalidInput', { values: { fault } }).message).toBe(
    fault,
  );
});
