import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import split from 'split2';
import { z } from 'zod';
import { firstFault } from '../../core/models/faults';
import { describeFault } from '../wording';
import { SERVER_LIMITS } from '../limits';
import { checkHeader, parseRow, ROWS_AT_ONCE, type Batch } from './format';

async function* batchesIn(lines: AsyncIterable<string>): AsyncGenerator<Batch> {
  let headed = false;
  let batch: Batch | undefined;
  for await (const line of lines) {
    if (headed) {
      const [table, row] = parseRow(JSON.parse(line));
      if (batch?.table !== table || batch.rows.length === ROWS_AT_ONCE) {
        if (batch) yield batch;
        batch = { table, rows: [] };
      }
      batch.rows.push(row);
    } else {
      checkHeader(JSON.parse(line));
      headed = true;
    }
  }
  if (!headed) throw new Error('It is empty.');
  if (batch) yield batch;
}

/** A backup's rows, checked. Damage may show only at the end, where gzip keeps its checksum. */
export async function* readBackup(file: string): AsyncGenerator<Batch> {
  const lines = pipeline(
    createReadStream(file),
    createGunzip(),
    split({ maxLength: SERVER_LIMITS.batchBodyBytes }),
    // An error also ends the loop over `lines`, and is reported there.
    () => undefined,
  );
  try {
    yield* batchesIn(lines);
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    let reason =
      error instanceof z.ZodError ? describeFault(firstFault(error)) : message;
    if (code?.startsWith('Z_'))
      reason = `It is damaged, or not a backup (${message}).`;
    throw new Error(`${file} cannot be restored. ${reason}`);
  }
}
