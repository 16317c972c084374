import type * as Phone from './deviceCache';

/** A browser keeps no copy of a file that it downloads or picks. */
const clearFileCopies: typeof Phone.default = () => Promise.resolve();

export default clearFileCopies;
