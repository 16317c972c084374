import type english from '../en/weighIns';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof english>;
