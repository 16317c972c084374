import type { Skipped } from '../../core/data/importing/types';

export type SkippedGroup = { reason: string; fault: boolean; lines: number[] };

const LINES_NAMED = 5;

/** Rows with one reason stand together. Those that could not be read come first. */
export function groupSkipped(skipped: readonly Skipped[]): SkippedGroup[] {
  const groups = new Map<string, SkippedGroup>();
  for (const { line, reason, fault } of skipped) {
    const group = groups.get(reason) ?? { reason, fault, lines: [] };
    group.lines.push(line);
    groups.set(reason, group);
  }
  return [...groups.values()].sort((a, b) => Number(b.fault) - Number(a.fault));
}

export function nameLines(lines: readonly number[]): string {
  const rest = lines.length - LINES_NAMED;
  const named = lines.slice(0, LINES_NAMED).join(', ');
  return `${lines.length === 1 ? 'Line' : 'Lines'} ${named}${rest > 0 ? ` and ${rest} more` : ''}`;
}
