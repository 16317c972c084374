import type english from '../en/faults';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof english>;
