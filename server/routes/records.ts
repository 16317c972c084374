import equal from 'fast-deep-equal';
import { NEVER, toStamp } from '../../core/data/sync/stamps';
import { checkWrite } from '../../core/data/sync/writes';
import type { Envelope } from '../../core/models/records';
import { SERVER_LIMITS } from '../limits';
import { createReader, type Page } from '../records/reader';
import { createWriter, type Outcome } from '../records/writer';
import { Refusal, STATUS_OF } from '../refusal';
import type { Handlers, Services } from './handlers';

/** What is no object has no field to blame, so it is checked as an empty one. */
function asObject(input: unknown): object {
  return typeof input === 'object' && input && !Array.isArray(input)
    ? input
    : {};
}

/** Describing a fault costs far more than passing a value, so a batch may hold only so many. */
function checkAll(items: Partial<Envelope>[], now: number) {
  let faultyParts = 0;
  return items.map(({ type, record }) => {
    const input = asObject(record);
    const checked = checkWrite(type, input, now);
    if ('fault' in checked) {
      faultyParts += Object.values(input).filter(Array.isArray).flat().length;
      if (faultyParts > SERVER_LIMITS.faultyPartsPerBatch) {
        throw new Refusal(
          'too_large',
          `records: Too many are malformed. The last fault was ${checked.fault}`,
        );
      }
    }
    return checked;
  });
}

function resultJson(outcome: Outcome, sent: unknown): string {
  if ('code' in outcome) {
    return JSON.stringify({ status: STATUS_OF[outcome.code], error: outcome });
  }
  return equal(outcome.record, sent)
    ? '{"status":200}'
    : `{"status":200,"record":${outcome.json}}`;
}

export function recordRoutes(
  services: Services,
): Handlers<'putRecord' | 'putRecords' | 'sync'> {
  const { db, now } = services;
  const write = createWriter(services, now);
  const readPage = createReader(db);

  return {
    async putRecord({ body, params, session: { userId } }) {
      const checked = checkWrite(params.type, asObject(body), now());
      if ('fault' in checked) throw new Refusal('invalid', checked.fault);
      if (checked.record.id !== params.id) {
        throw new Refusal('invalid', 'id: Use the id that is in the path.');
      }
      const [outcome] = (await write({ userId, writes: [checked] })) as [
        Outcome,
      ];
      if ('code' in outcome) throw new Refusal(outcome.code, outcome.message);
      return `{"record":${outcome.json}}`;
    },

    async putRecords({ body, session: { userId } }) {
      const items = body.records.map(item => Object(item) as Partial<Envelope>);
      const checks = checkAll(items, now());
      const writes = checks.filter(checked => 'record' in checked);
      const outcomes = (await write({ userId, writes })).values();
      const results = checks.map((checked, index) =>
        resultJson(
          'fault' in checked
            ? { code: 'invalid', message: checked.fault }
            : (outcomes.next().value as Outcome),
          items[index]?.record,
        ),
      );
      return `{"results":[${results.join(',')}]}`;
    },

    async sync({ query: { since = NEVER }, session }) {
      const after = Date.parse(since);
      const { items, last, more }: Page =
        session.lastStamp > after
          ? await readPage(session.userId, after)
          : { items: '', last: after, more: false };
      const cursor = last === after ? since : toStamp(last);
      const generation = JSON.stringify(session.generation);
      return `{"records":[${items}],"cursor":"${cursor}","more":${more},"now":"${toStamp(now())}","generation":${generation}}`;
    },
  };
}
