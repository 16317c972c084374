import type english from '../en/importing';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof english>;
