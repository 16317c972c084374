import { isRunningInExpoGo } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Files, OutgoingFile } from './files';

/** iOS names file types by identifier, and Android by MIME type. */
const IOS_TYPES: Record<OutgoingFile['type'], string> = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
};

/** The library's `slice` loads the whole file first. A handle reads only what is asked for. */
function readPiece(file: File, start: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

const deviceFiles: Files = {
  async pick() {
    // Expo Go on Android may not read the folder that the picker copies to.
    const copies = !(Platform.OS === 'android' && isRunningInExpoGo());
    // Providers label CSV files with many types, so a filter would grey out good files.
    const { assets } = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: copies,
    });
    const asset = assets?.[0];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      size: file.size,
      read: async (start, length) => readPiece(file, start, length),
      release() {
        try {
          if (copies) file.delete();
        } catch {
          // It is in the cache, which the system clears.
        }
      },
    };
  },

  async share({ name, type, text }) {
    // The receiving app may read it after the sheet closes, so the system is left to clear it.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: type, UTI: IOS_TYPES[type] });
  },
};

export default deviceFiles;
