import { readWeights } from '../../core/data/importing/readWeights';
import { runAtOnce } from '../../core/data/importing/slices';
import { readTable } from '../../core/data/importing/table';

export function readText(text, answers = {}, zone = 'UTC') {
  const bytes = new TextEncoder().encode(text);
  const table = runAtOnce(readTable(bytes));
  if ('error' in table) return table;
  return runAtOnce(readWeights(table, answers, { zone, today: '2026-06-01' }));
}

/** Each entry as "date kg note", to one decimal. A question or a refusal comes back as it is. */
export function linesOf(text, answers?, zone?) {
  const outcome = readText(text, answers, zone);
  return 'entries' in outcome
    ? outcome.entries.map(({ date, weightKg, note }) =>
        `${date} ${Number(weightKg.toFixed(1))} ${note}`.trim(),
      )
    : outcome;
}
