import type { Skipped } from '../../core/data/importing/types';

export type SkippedGroup = Omit<Skipped, 'line'> & {
  key: string;
  lines: number[];
};

/** Rows with one reason stand together. Those that could not be read come first. */
export function groupSkipped(skipped: readonly Skipped[]): SkippedGroup[] {
  const groups = new Map<string, SkippedGroup>();
  for (const { line, reason, fault } of skipped) {
    const key = JSON.stringify(reason);
    const group = groups.get(key) ?? { key, reason, fault, lines: [] };
    group.lines.push(line);
    groups.set(key, group);
  }
  return [...groups.values()].sort((a, b) => Number(b.fault) - Number(a.fault));
}
