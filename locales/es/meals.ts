import type english from '../en/meals';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof english>;
