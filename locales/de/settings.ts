import type english from '../en/settings';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof english>;
