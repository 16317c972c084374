import { Refusal } from '../../core/models/refusals';
import { SERVER_LIMITS } from '../limits';

const [
  QUOTE,
  ESCAPE,
  COMMA,
  OPEN_ARRAY,
  CLOSE_ARRAY,
  OPEN_OBJECT,
  CLOSE_OBJECT,
] = Buffer.from('"\\,[]{}');

const utf8 = new TextDecoder('utf-8', { fatal: true });

/** A few megabytes of `{},` parse to hundreds, so the shape is bounded before anything is built. */
function checkShape(bytes: Buffer): void {
  const { jsonDepth, jsonWidth, jsonContainers, jsonValues } = SERVER_LIMITS;
  const outerWidths: number[] = [];
  let width = 1;
  let containers = 0;
  let commas = 0;
  for (let at = 0; at < bytes.length; at += 1) {
    const byte = bytes[at];
    if (byte === QUOTE) {
      at += 1;
      while (at < bytes.length && bytes[at] !== QUOTE) {
        at += bytes[at] === ESCAPE ? 2 : 1;
      }
    } else if (byte === COMMA) {
      width += 1;
      commas += 1;
      if (width > jsonWidth)
        throw new Refusal('tooManyEntries', { values: { max: jsonWidth } });
      if (commas >= jsonValues)
        throw new Refusal('tooManyValues', { values: { max: jsonValues } });
    } else if (byte === OPEN_ARRAY || byte === OPEN_OBJECT) {
      containers += 1;
      if (containers > jsonContainers)
        throw new Refusal('tooManyObjects', {
          values: { max: jsonContainers },
        });
      if (outerWidths.push(width) > jsonDepth) {
        throw new Refusal('tooDeep', { values: { max: jsonDepth } });
      }
      width = 1;
    } else if (byte === CLOSE_ARRAY || byte === CLOSE_OBJECT) {
      width = outerWidths.pop() ?? 1;
    }
  }
}

export function parseJson(bytes: Buffer): unknown {
  if (bytes.length === 0) return undefined;
  checkShape(bytes);
  try {
    return JSON.parse(utf8.decode(bytes));
  } catch {
    throw new Refusal('notJson');
  }
}
