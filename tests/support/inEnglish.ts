import { firstFault } from '../../core/models/faults';
import { describeFault } from '../../server/wording';

/** The first fault of a failed parse, led by its field. */
export const faultIn = error => describeFault(firstFault(error));

/** The same, without the field. */
export const wordsIn = error =>
  describeFault({ ...firstFault(error), field: undefined });
