import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from './files';

/** Safari reads a download's address some time after the click. */
const DOWNLOAD_LIFE_MS = 60_000;

const browserFiles: Files = {
  async pick() {
    const { assets } = await getDocumentAsync({ base64: false });
    const { file, uri } = assets?.[0] ?? {};
    if (!file || !uri) return undefined;
    URL.revokeObjectURL(uri);
    return {
      name: file.name,
      size: file.size,
      read: async (start, length) =>
        new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
    };
  },

  async share({ name, type, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFE_MS);
  },
};

export default browserFiles;
