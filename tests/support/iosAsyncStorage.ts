import createLocalKeyValue from '../../storage/localKeyValue';

const LONGEST_INLINE = 1024;

/** A file's content when it is not text. */
export const GARBLED = Symbol('garbled');
const NOT_TEXT =
  'Failed to read storage file.Error Domain=NSCocoaErrorDomain Code=264';

/** A manifest entry is a short value itself, or null for a value that has a file. */
export const createIosDisk = (manifest = []) => ({
  manifest: new Map(manifest),
  files: new Map(),
});

/**
 * One launch of AsyncStorage on iOS, step for step as RNCAsyncStorage.mm 2.2 takes them.
 * `luck(step)` says of each use of the disk whether it goes 'ok', does 'fail', or meets a 'kill'.
 */
export function launchIosStorage(disk, luck = () => 'ok') {
  const manifest = new Map(disk.manifest);
  const cache = new Map();
  let dead = false;

  function works(step) {
    const outcome = dead ? 'kill' : luck(step);
    dead = outcome === 'kill';
    if (dead) throw new Error('Killed');
    return outcome === 'ok';
  }

  function deleteFile(key) {
    if (manifest.get(key) !== null) return;
    // Its errors are ignored there, and deleting needs no space.
    works('deleteFile');
    disk.files.delete(key);
    cache.delete(key);
  }

  function finish(failedKeys, manifestChanged) {
    if (manifestChanged && works('writeManifest'))
      Object.assign(disk, { manifest: new Map(manifest) });
    else if (manifestChanged) failedKeys.push(undefined);
    if (failedKeys.length === 0) return;
    const [key] = failedKeys;
    const message = disk.files.get(key) === GARBLED ? NOT_TEXT : 'Failed';
    throw Object.assign(new Error(message), { key });
  }

  return {
    ...createLocalKeyValue(),
    isDead: () => dead,
    async read(keys) {
      const failedKeys = [];
      const values = keys.map(key => {
        if (manifest.get(key) !== null) return manifest.get(key) ?? null;
        if (!cache.has(key) && disk.files.has(key)) {
          if (works('readFile') && disk.files.get(key) !== GARBLED)
            cache.set(key, disk.files.get(key));
          else failedKeys.push(key);
        }
        if (!cache.has(key)) manifest.delete(key);
        return cache.get(key) ?? null;
      });
      finish(failedKeys, false);
      return values;
    },
    async write(pairs) {
      const failedKeys = [];
      let manifestChanged = false;
      for (const [key, value] of pairs) {
        if (value.length <= LONGEST_INLINE) {
          deleteFile(key);
          manifest.set(key, value);
          manifestChanged = true;
        } else {
          cache.set(key, value);
          if (works('writeFile')) {
            disk.files.set(key, value);
            manifestChanged ||= manifest.get(key) !== null;
            manifest.set(key, null);
          } else failedKeys.push(key);
        }
      }
      finish(failedKeys, manifestChanged);
    },
    async remove(keys) {
      const known = keys.filter(key => manifest.has(key));
      for (const key of known) {
        deleteFile(key);
        manifest.delete(key);
      }
      finish([], known.length > 0);
    },
    keys: async () => [...manifest.keys()],
  };
}
