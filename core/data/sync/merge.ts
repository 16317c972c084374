import canonical from 'fast-json-stable-stringify';
import type { DayPlan } from '../../models/meals';
import type { AnyRecord } from '../../models/records';
import { byText } from '../lists';
import { NEVER, laterStamp } from './stamps';

type Version = { updatedAt: string };

export function sameContent(a: unknown, b: unknown): boolean {
  return a === b || canonical(a) === canonical(b);
}

/** The later `updatedAt` wins. A tie goes to a deletion, then by content, alike everywhere. */
function later<Item extends Version>(a: Item, b: Item): Item {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt ? a : b;
  if ('deletedAt' in a !== 'deletedAt' in b) return 'deletedAt' in a ? a : b;
  return canonical(a) >= canonical(b) ? a : b;
}

function mergeParts<Part extends Version & { id: string }>(
  a: Part[],
  b: Part[],
): Part[] {
  const byId = new Map<string, Part>();
  [...a, ...b].forEach(part => {
    byId.set(part.id, later(byId.get(part.id) ?? part, part));
  });
  return [...byId.values()].sort(byText(part => part.id));
}

/** A plan without `startUpdatedAt` set its start when it was last written, or never. */
export function startStampOf(plan: DayPlan): string {
  return plan.startUpdatedAt ?? (plan.startedAt ? plan.updatedAt : NEVER);
}

function mergePlans(a: DayPlan, b: DayPlan): DayPlan {
  const { updatedAt, scheduleId } = later(
    { updatedAt: a.updatedAt, scheduleId: a.scheduleId },
    { updatedAt: b.updatedAt, scheduleId: b.scheduleId },
  );
  const start = later(
    { updatedAt: startStampOf(a), startedAt: a.startedAt },
    { updatedAt: startStampOf(b), startedAt: b.startedAt },
  );
  const plan: DayPlan = {
    id: a.id,
    updatedAt,
    date: a.date,
    scheduleId,
    startedAt: start.startedAt,
    meals: mergeParts(a.meals, b.meals),
  };
  return startStampOf(plan) === start.updatedAt
    ? plan
    : { ...plan, startUpdatedAt: start.updatedAt };
}

function mergeWithParts(a: AnyRecord, b: AnyRecord): AnyRecord | undefined {
  if ('meals' in a && 'meals' in b) return mergePlans(a, b);
  if (!('sizes' in a && 'sizes' in b)) return undefined;
  return {
    id: a.id,
    updatedAt: laterStamp(a.updatedAt, b.updatedAt),
    sizes: mergeParts(a.sizes, b.sizes),
  };
}

/**
 * What stands when two versions of one record meet, on a device or on the server. The order does
 * not matter. It returns `standing` itself when `incoming` adds nothing, and `incoming` itself
 * when that holds everything, so callers can compare by identity.
 */
export function mergeRecords(
  standing: AnyRecord | undefined,
  incoming: AnyRecord,
): AnyRecord {
  if (!standing) return incoming;
  const merged = mergeWithParts(standing, incoming);
  if (!merged) return later(standing, incoming);
  return (
    [standing, incoming].find(side =>
      sameContent(mergeWithParts(side, side), merged),
    ) ?? merged
  );
}
