/* Ids that every device works out alike. Each is a UUID of version 8, whose digits are its maker's to choose. */
import { DRINK_KEYS, type DrinkLog } from '../../models/drinks';
import type { Serving } from './drinkLog';

type Address = Pick<DrinkLog, 'id' | 'date'>;

/** The drink's first date and a print of its first id, then how often it was moved, then its date. */
const MOVED = /^(\d{8}-\w{4}-8002-b\w{3}-\w)(\w{3})\d{8}$/;

const digits = (value: number | bigint, length: number): string =>
  value.toString(16).padStart(length, '0');

/** FNV-1a, as 16 hex digits. It tells texts apart and keeps no secret. */
function fingerprint(text: string): string {
  let hash = 0xcbf29ce484222325n;
  for (let at = 0; at < text.length; at += 1)
    hash = BigInt.asUintN(
      64,
      // eslint-disable-next-line no-bitwise -- the hash is defined by it
      (hash ^ BigInt(text.charCodeAt(at))) * 0x100000001b3n,
    );
  return digits(hash, 16);
}

/** How a drink's id starts, if a move made it. All moves of one drink share this. */
export function moveThatMade(id: string): string | undefined {
  return MOVED.exec(id)?.[1];
}

export function moveCount(id: string): number {
  return parseInt(MOVED.exec(id)?.[2] ?? '0', 16);
}

/** How the id starts of whatever a drink becomes by moves, to any day. */
export function moveOf({ id, date }: Address): string {
  return (
    moveThatMade(id) ??
    date.replaceAll('-', '') +
      fingerprint(id).replace(/^(.{4})(.{3})(.).*/, '-$1-8002-b$2-$3')
  );
}

export function movedId(from: Address, date: string): string {
  const count = digits(moveCount(from.id) + 1, 3);
  return moveOf(from) + count + date.replaceAll('-', '');
}

/** The day on which a moved drink was logged. */
export function firstDateOf(id: string): string {
  return id.replace(/^(.{4})(.{2})(.{2}).*/, '$1-$2-$3');
}

/** How the id starts of the drink that answers a reminder, on whichever day. */
export function answerTo(reminderId: string): string {
  return fingerprint(reminderId).replace(/^(.{8})(.{4})/, '$1-$2-8001-b000-');
}

export function answeredId(reminderId: string, date: string): string {
  return answerTo(reminderId) + date.replaceAll('-', '');
}

/** `repeat` counts the equal drinks before it in its file. */
export function importedId(
  written: { date: string; time?: string },
  { iconId, volumeMl }: Serving,
  repeat: number,
): string {
  return [
    written.date.replaceAll('-', ''),
    written.time?.replace(':', '') ?? 'ffff',
    `8${digits(DRINK_KEYS.indexOf(iconId), 3)}`,
    `a${digits(Math.round(volumeMl), 3)}`,
    digits(repeat, 12),
  ].join('-');
}

export function sizeId(label: string, volumeMl: number): string {
  return fingerprint(`${label} ${volumeMl}`).replace(
    /^(.{8})(.{4})(.{4})/,
    '$1-$2-8000-9000-00000000$3',
  );
}
