import type english from '../en/water';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof english>;
