import type { Files, OutgoingFile } from './files';

export type LocalFiles = Files & {
  /** What the picker returns next. Without it, the picker is closed. */
  offer: (name: string, content: string | Uint8Array) => void;
  shared: OutgoingFile[];
};

export function createLocalFiles(): LocalFiles {
  const offered: { name: string; bytes: Uint8Array }[] = [];
  const shared: OutgoingFile[] = [];
  return {
    shared,
    offer(name, content) {
      offered.push({
        name,
        bytes:
          typeof content === 'string'
            ? new TextEncoder().encode(content)
            : content,
      });
    },
    async pick() {
      const next = offered.shift();
      if (!next) return undefined;
      const { name, bytes } = next;
      return {
        name,
        size: bytes.length,
        read: async (start, length) => bytes.subarray(start, start + length),
      };
    },
    async share(file) {
      shared.push(file);
    },
  };
}
