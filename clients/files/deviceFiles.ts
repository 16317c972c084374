import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files, OutgoingFile } from './files';

/** iOS names file types by identifier, and Android by MIME type. */
const IOS_TYPES: Record<OutgoingFile['type'], string> = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
};

const deviceFiles: Files = {
  async pick() {
    // Providers label CSV files with many types, so a filter would grey out good files.
    const { assets } = await getDocumentAsync({ type: '*/*' });
    const asset = assets?.[0];
    if (!asset) return undefined;
    const copy = new File(asset.uri);
    return { name: asset.name, size: copy.size, bytes: () => copy.bytes() };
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
