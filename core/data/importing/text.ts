/** Lower case, without accents or full-width forms, so that spellings compare. */
export function fold(text: string): string {
  const plain = /^[ -~]*$/.test(text)
    ? text
    : text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  return plain.trim().toLowerCase();
}

/** A vocabulary, written with spaces between its words. */
export function wordsOf(list: string): string[] {
  return fold(list).split(/\s+/);
}

/** What apps write for "nothing here". */
export function isBlank(cell: string): boolean {
  return /^([-–—]*|null|nil|nan|n\/a|undefined)$/i.test(cell.trim());
}

/** Decoding leaves this mark for bytes that are not UTF-8. */
export function hasLostBytes(text: string): boolean {
  return text.includes('\ufffd');
}

const EXCERPT_LENGTH = 40;

/** As much of a cell as a message cites. */
export function excerpt(cell: string): string {
  const text = cell.trim();
  return text.length > EXCERPT_LENGTH
    ? `${text.slice(0, EXCERPT_LENGTH)}…`
    : text;
}
