import { Parser } from 'saxen';
import { damaged, RefusedFile } from './bytes';

export type Attributes = Record<string, string | undefined>;

/** Visits each opening tag of a document or a part of one. Names lose their prefix; entities stay. */
export function forEachTag(
  xml: string,
  visit: (name: string, attributes: Attributes, isEmpty: boolean) => void,
): void {
  const parser = new Parser();
  parser.on('openTag', (name, attributes, _, isEmpty) =>
    visit(name.slice(name.indexOf(':') + 1), attributes() || {}, isEmpty),
  );
  try {
    parser.write(xml);
  } catch (error) {
    throw error instanceof RefusedFile ? error : damaged();
  }
}
