import type english from '../en/reminders';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof english>;
