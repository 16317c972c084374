import { faultOf, type Fault } from '../core/models/faults';
import wordFault from '../locales/wordFault';

/** What a person is told of a fault, in the language in use. */
export function faultText(fault: Fault): string {
  return wordFault(fault);
}

/** What a person is told of whatever was thrown. */
export default function errorText(error: unknown): string {
  return faultText(faultOf(error));
}
