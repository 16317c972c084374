import fc from 'fast-check';
import { CALLS } from '../../core/models/calls';
import { checkWrite } from '../../core/data/sync/writes';
import { START, dayPlan, goodRequests, serve, weighIn } from './harness';

const RUNS = { seed: 20260302, numRuns: 120 };
const ODD = [
  null,
  '',
  '\0',
  '\ud800',
  -1,
  1e308,
  true,
  [],
  {},
  [[]],
  { toString: 1 },
  'x'.repeat(3000),
  '0000-00-00',
  '9999-12-31T23:59:59.999-23:59',
];
const anything = fc.oneof(
  fc.constantFrom(...ODD),
  fc.jsonValue({ maxDepth: 3, stringUnit: 'binary' }),
);

/** The value with one part of it, at any depth, swapped for something else or left out. */
function damaged(value) {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  if (keys.length === 0) return fc.option(anything, { nil: undefined });
  return fc
    .constantFrom(...keys)
    .chain(key =>
      fc
        .oneof(anything, damaged(value[key]))
        .map(part =>
          Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: part }),
        ),
    );
}

function isWellFormed(name, body) {
  if (name === 'putRecord')
    return 'record' in checkWrite('weighIn', body, START);
  if (!CALLS[name].body.safeParse(body).success) return false;
  return (
    name !== 'putRecords' ||
    body.records.some(
      item => 'record' in checkWrite(item?.type, item?.record, START),
    )
  );
}

const email = 'sam@example.com';
const REQUESTS = goodRequests({ email });

async function withData() {
  const server = await serve();
  const { token } = await server.addAccount(email);
  await server.put(token, weighIn());
  return { server, token, before: await server.dump() };
}

test.each(REQUESTS.filter(({ body }) => body))(
  '$name refuses any malformed body, and changes nothing',
  async ({ name, method, url, body: good }) => {
    const { server, token, before } = await withData();
    const shape =
      name === 'putRecords' ? { records: [dayPlan('2026-03-02', 1)] } : good;
    const text = JSON.stringify(shape);
    const bodies = fc.oneof(
      {
        weight: 4,
        arbitrary: fc
          .oneof(anything, damaged(shape))
          .filter(body => !isWellFormed(name, body)),
      },
      fc.uint8Array().map(bytes => Buffer.from(bytes)),
      fc.nat(text.length - 1).map(end => Buffer.from(text.slice(0, end))),
    );
    await fc.assert(
      fc.asyncProperty(bodies, async body => {
        const reply = await server.call(method, url, { token, body });
        (
          reply.body.results ?? [{ ...reply.body, status: reply.status }]
        ).forEach(({ status, error }) => {
          expect([400, 413]).toContain(status);
          expect(error.message).toMatch(/^[\w.]+: /);
        });
      }),
      RUNS,
    );
    expect(await server.dump()).toEqual(before);
  },
);

test.each(REQUESTS.filter(({ body }) => !body))(
  '$name refuses or ignores broken JSON, and changes nothing',
  async ({ method, url }) => {
    const { server, token, before } = await withData();
    const { status } = await server.call(method, url, {
      token,
      body: Buffer.from('{"a":'),
    });
    expect(status).toBe(method === 'GET' ? 200 : 400);
    expect(await server.dump()).toEqual(before);
  },
);

test('no path or query is a 5xx, or changes anything', async () => {
  const { server, token, before } = await withData();
  const piece = fc.oneof(
    fc.constantFrom(
      '%00',
      '%',
      '%ED%A0%80',
      'x'.repeat(500),
      '__proto__',
      'a&since=b',
      '0000-01-01T00:00:00%2B23:59',
    ),
    fc
      .string({ unit: 'binary', minLength: 1 })
      .map(text => `x${encodeURIComponent(text)}`),
  );
  await fc.assert(
    fc.asyncProperty(piece, async text => {
      const body = weighIn().record;
      const replies = [
        await server.call('PUT', `/records/${text}/2026-03-02`, {
          token,
          body,
        }),
        await server.call('PUT', `/records/weighIn/${text}`, { token, body }),
        await server.call('DELETE', `/account/devices/${text}`, { token }),
        await server.call('GET', `/sync?since=${text}`, { token }),
      ];
      replies.forEach(({ status }) =>
        expect([204, 400, 404]).toContain(status),
      );
    }),
    RUNS,
  );
  expect(await server.dump()).toEqual(before);
});

test('a body that is not JSON is refused by its type', async () => {
  const { server } = await withData();
  const reply = await server.call('POST', '/auth/login', {
    body: {},
    headers: { 'content-type': 'text/plain' },
  });
  expect(reply).toMatchObject({
    status: 400,
    body: { error: { message: 'Content-Type: Use application/json.' } },
  });
});
