import type { Files, OutgoingFile } from './files';

export type LocalFiles = Files & {
  /** What the picker returns next. Without it, the picker is closed. */
  offer: (name: string, text: string) => void;
  shared: OutgoingFile[];
};

export function createLocalFiles(): LocalFiles {
  const offered: { name: string; bytes: Uint8Array }[] = [];
  const shared: OutgoingFile[] = [];
  return {
    shared,
    offer(name, text) {
      offered.push({ name, bytes: new TextEncoder().encode(text) });
    },
    async pick() {
      const next = offered.shift();
      if (!next) return undefined;
      const { name, bytes } = next;
      return { name, size: bytes.length, bytes: async () => bytes };
    },
    async share(file) {
      shared.push(file);
    },
  };
}
