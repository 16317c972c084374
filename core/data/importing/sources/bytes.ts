import type { FileRefusal } from '../messages';

/** A file that is read a piece at a time. A piece past its end comes short. */
export type ByteSource = {
  size: number;
  read: (start: number, length: number) => Promise<Uint8Array>;
};

/** Awaited between pieces of work, with the share done where it is known. It throws to cancel. */
export type Pause = (share?: number) => Promise<void>;

/** A file, or one in an archive. `pour` hands over its bytes in order, until `take` gives false. */
export type ByteStream = {
  size: number;
  pour: (take: (piece: Uint8Array) => boolean, pause: Pause) => Promise<void>;
};

/** In megabytes, once unpacked. Apple Health's XML is never held whole. */
export const SOURCE_LIMITS = { health: 4096, json: 100, workbook: 20 };

export const READ_BYTES = 256 * 1024;

/** Ends the opening of a file from any depth. */
export class RefusedFile extends Error {
  readonly refusal: FileRefusal;

  constructor(refusal: FileRefusal) {
    super(refusal.code);
    this.refusal = refusal;
  }
}

export function damaged(): RefusedFile {
  return new RefusedFile({ code: 'damaged' });
}

export function limitSize(
  streams: readonly ByteStream[],
  megabytes: number,
  code: 'tooLarge' | 'unpacksTooLarge',
): void {
  const total = streams.reduce((sum, { size }) => sum + size, 0);
  if (total > megabytes * 2 ** 20) throw new RefusedFile({ code, megabytes });
}

export function streamOf({ size, read }: ByteSource): ByteStream {
  return {
    size,
    async pour(take, pause) {
      for (let at = 0; at < size; at += READ_BYTES) {
        if (!take(await read(at, READ_BYTES))) return;
        await pause(at / size);
      }
    },
  };
}

/** The whole of a stream, or its first `length` bytes. */
export async function collect(
  { size, pour }: ByteStream,
  pause: Pause,
  length = size,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(Math.min(size, length));
  let filled = 0;
  await pour(
    piece => {
      const wanted = piece.subarray(0, bytes.length - filled);
      bytes.set(wanted, filled);
      filled += wanted.length;
      return length >= size || filled < length;
    },
    () => pause(),
  );
  return bytes;
}

const OPENING_BYTES = 1024;

/** Enough of a file's start to tell its kind. */
export async function openingOf(
  stream: ByteStream,
  pause: Pause,
): Promise<string> {
  return new TextDecoder().decode(await collect(stream, pause, OPENING_BYTES));
}
