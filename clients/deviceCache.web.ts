import type phoneVersion from './deviceCache';

/** A browser keeps no copy of a file that it downloads or picks. */
const clearFileCopies: typeof phoneVersion = () => Promise.resolve();

export default clearFileCopies;
