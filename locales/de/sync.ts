import type english from '../en/sync';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof english>;
