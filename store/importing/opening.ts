import type { PickedFile } from '../../clients/files/files';
import type { Opened } from '../../core/data/importing/sources/contents';
import openFile from '../../core/data/importing/sources/openFile';
import type { Command } from '../types';
import { createFramePause } from './betweenFrames';

type Watcher = {
  /** Once it is aborted, the opening rejects. */
  signal?: AbortSignal;
  /** From 0 to 1, at each whole percent of a file that is streamed. */
  onProgress?: (share: number) => void;
};

export function pickFile(): Command<Promise<PickedFile | undefined>> {
  return (_, __, { files }) => files.pick();
}

export function openPicked(
  file: PickedFile,
  { signal, onProgress }: Watcher = {},
): Command<Promise<Opened>> {
  return async (_, getState, { clock }) => {
    const letScreenDraw = createFramePause(clock);
    let shown = 0;
    async function pause(share = 0): Promise<void> {
      await letScreenDraw();
      if (signal?.aborted) throw new Error('aborted');
      const percent = Math.floor(share * 100);
      if (percent <= shown) return;
      shown = percent;
      onProgress?.(share);
    }

    try {
      return await openFile(file, getState().device, pause);
    } finally {
      file.release?.();
    }
  };
}
