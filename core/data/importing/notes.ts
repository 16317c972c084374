import LIMITS from '../../models/limits';
import { isBlank } from './text';

/**
 * An export puts an apostrophe before a note that a spreadsheet would run as a formula, or that an
 * import would trim, unescape or take for no note.
 */
export function needsApostrophe(note: string): boolean {
  return /^[=+\-@＝＋－＠'\s]|\s$/.test(note) || (note !== '' && isBlank(note));
}

export function readNote(cell: string): string {
  if (cell.startsWith("'") && needsApostrophe(cell.slice(1)))
    return cell.slice(1);
  return isBlank(cell) ? '' : cell.trim();
}

/** The note within the length limit, never cut in the middle of a character. */
export function fitNote(note: string): string {
  return note.length > LIMITS.noteLength
    ? note.slice(0, LIMITS.noteLength).replace(/[\ud800-\udbff]$/, '')
    : note;
}
