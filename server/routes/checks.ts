import type { z } from 'zod';
import { checkWrite, type Write } from '../../core/data/sync/writes';
import {
  DEVICE_SECRET_HEADER,
  deviceHeadersSchema,
} from '../../core/models/account';
import { firstFault } from '../../core/models/faults';
import type { Envelope } from '../../core/models/records';
import { Refusal } from '../../core/models/refusals';
import { SERVER_LIMITS } from '../limits';
import { describeFault } from '../wording';

/** A call's body or query, as its schema reads it. */
export function checkInput(
  schema: z.ZodType | undefined,
  input: unknown,
): unknown {
  if (!schema) return undefined;
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const [issue] = error.issues;
  const tooLong = issue?.code === 'too_big' && issue.origin === 'array';
  throw new Refusal(
    { field: 'body', ...firstFault(error) },
    { code: tooLong ? 'too_large' : 'invalid' },
  );
}

export function deviceSecretIn(headers: object): string | undefined {
  const checked = checkInput(deviceHeadersSchema, headers);
  return (checked as z.infer<typeof deviceHeadersSchema>)[DEVICE_SECRET_HEADER];
}

/** What is no object has no field to blame, so it is checked as an empty one. */
function asObject(input: unknown): object {
  return typeof input === 'object' && input && !Array.isArray(input)
    ? input
    : {};
}

export function checkPut(
  path: { type?: string; id?: string },
  body: unknown,
  now: number,
): Write {
  const checked = checkWrite(path.type, asObject(body), now);
  if ('fault' in checked) throw new Refusal(checked.fault);
  if (checked.record.id !== path.id) throw new Refusal('idNotInPath');
  return checked;
}

/** Describing a fault costs far more than passing a value, so a batch may hold only so many. */
export function checkBatch(
  items: Partial<Envelope>[],
  now: number,
): (Write | Refusal)[] {
  let faultyParts = 0;
  return items.map(({ type, record }) => {
    const input = asObject(record);
    const checked = checkWrite(type, input, now);
    if (!('fault' in checked)) return checked;
    faultyParts += Object.values(input).filter(Array.isArray).flat().length;
    if (faultyParts > SERVER_LIMITS.faultyPartsPerBatch)
      throw new Refusal('tooManyMalformed', {
        values: { fault: describeFault(checked.fault) },
      });
    return new Refusal(checked.fault);
  });
}
