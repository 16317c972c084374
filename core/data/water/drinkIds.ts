/* Ids that every device works out alike. Each is a UUID of version 8, whose digits are its maker's to choose. */
import { DRINK_KEYS } from '../../models/drinks';
import type { Serving } from './drinkLog';

const MOVED = /^\w{8}-\w{4}-8000-b000-\w{12}$/;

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

/** How the id starts of whatever a drink becomes by a move, to any day. */
export function moveOf(id: string): string {
  return fingerprint(id).replace(/^(.{8})(.{4})/, '$1-$2-8000-b000-');
}

export function movedId(id: string, date: string): string {
  return moveOf(id) + date.replaceAll('-', '');
}

/** The move that made a drink, if one did. */
export function moveThatMade(id: string): string | undefined {
  return MOVED.test(id) ? id.slice(0, -8) : undefined;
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

type Moved = { id: string; date: string };

/** Where two devices moved one drink to different days, all but the one on the earliest day. */
export function movedTwice(moved: readonly Moved[]): Moved[] {
  return moved.filter(({ id }) =>
    moved.some(
      other => other.id < id && moveThatMade(other.id) === moveThatMade(id),
    ),
  );
}
