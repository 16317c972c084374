import { messageOf } from '../core/models/errors';

/** What a person is told of a failure. */
export default function errorText(error: unknown): string {
  return messageOf(error);
}
