import equal from 'fast-deep-equal';
import { NEVER, toStamp } from '../../core/data/sync/stamps';
import type { Envelope } from '../../core/models/records';
import { replyTo } from '../wording';
import { Refusal } from '../../core/models/refusals';
import { standingOf } from '../accounts/users';
import { createTurns } from '../http/turns';
import { createReader, type Page } from '../records/reader';
import { createWriter, type WriteResult } from '../records/writer';
import { checkBatch, checkPut } from './checks';
import type { Handlers, Json, Services } from './handlers';

function resultJson(outcome: WriteResult, sent: unknown): string {
  if (outcome instanceof Refusal) return JSON.stringify(replyTo(outcome));
  return equal(outcome.record, sent)
    ? '{"status":200}'
    : `{"status":200,"record":${outcome.json}}`;
}

function around(items: Page['items'], start: string, end: string): Json {
  if (typeof items === 'string') return start + items + end;
  return Buffer.concat([Buffer.from(start), items, Buffer.from(end)]);
}

export function recordRoutes(
  services: Services,
): Handlers<'putRecord' | 'putRecords' | 'sync'> {
  const { now } = services;
  const write = createWriter(services, now);
  const read = createReader(services);
  const inTurn = createTurns<Page>();
  const readPage: typeof read = services.settings.rateLimits
    ? (session, query) => inTurn(session.userId, () => read(session, query))
    : read;

  return {
    async putRecord({ body, params, session: { userId } }) {
      const checked = checkPut(params, body, now());
      const [outcome] = (await write({ userId, writes: [checked] })) as [
        WriteResult,
      ];
      if (outcome instanceof Refusal) throw outcome;
      return `{"record":${outcome.json}}`;
    },

    async putRecords({ body, session: { userId } }) {
      const items = body.records.map(item => Object(item) as Partial<Envelope>);
      const checks = checkBatch(items, now());
      const writes = checks.filter(checked => 'record' in checked);
      const outcomes = (await write({ userId, writes })).values();
      const results = checks.map((checked, index) =>
        resultJson(
          checked instanceof Refusal
            ? checked
            : (outcomes.next().value as WriteResult),
          items[index]?.record,
        ),
      );
      return `{"results":[${results.join(',')}]}`;
    },

    async sync({ query: { since = NEVER, limit, from }, session }) {
      const after = Date.parse(since);
      const { items, last, more }: Page =
        session.lastStamp > after
          ? await readPage(session, { after, limit, from })
          : { items: '', last: after, more: false };
      const cursor = last === after ? since : toStamp(last);
      const generation = JSON.stringify(session.generation);
      const account = JSON.stringify(standingOf(session, now()));
      return around(
        items,
        '{"records":[',
        `],"cursor":"${cursor}","more":${more},"now":"${toStamp(now())}","generation":${generation},"account":${account}}`,
      );
    },
  };
}
