import { storedFault } from '../../core/models/faults';
import { faultText } from '../../utils/errorText';

/** The server's reason for refusing a change. */
export default function refusalReason(failure = ''): string {
  return faultText(storedFault(failure));
}
