import { buf as crc32 } from 'crc-32';
import { Inflate } from 'fflate';
import {
  damaged,
  READ_BYTES,
  RefusedFile,
  type ByteSource,
  type ByteStream,
} from './bytes';

/*
 * fflate's own readers want the whole archive in memory, or pass through all of it. So its
 * directory is read here, and fflate unpacks only the files that are asked for.
 */

export type ZipEntry = ByteStream & { name: string };

type Listing = {
  flags: number;
  method: number;
  checksum: number;
  size: number;
  packedSize: number;
  offset: number;
};

const SIGNATURES = {
  end: 0x06054b50,
  end64: 0x06064b50,
  locator64: 0x07064b50,
  listing: 0x02014b50,
  file: 0x04034b50,
};
const LENGTHS = { end: 22, end64: 56, locator64: 20, listing: 46, file: 30 };
const METHODS = { stored: 0, deflated: 8 };
const LONGEST_COMMENT = 0xffff;
/** Stands for a number that is in the ZIP64 field. */
const SEE_ZIP64 = 0xffffffff;
const ZIP64_FIELD = 1;
const LARGEST_DIRECTORY = 32 * 2 ** 20;
/** Packed bytes grow up to a thousand times, so this bounds the memory and time of one step. */
const INFLATE_BYTES = 8192;

async function viewOf(
  file: ByteSource,
  start: number,
  length: number,
): Promise<DataView> {
  if (start + length > file.size) throw damaged();
  const bytes = await file.read(start, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function numberAt(view: DataView, at: number, bytes: 2 | 4 | 8): number {
  if (at < 0 || at + bytes > view.byteLength) throw damaged();
  if (bytes === 2) return view.getUint16(at, true);
  const high = bytes === 8 ? view.getUint32(at + 4, true) : 0;
  return high * 2 ** 32 + view.getUint32(at, true);
}

async function readDirectory(file: ByteSource): Promise<DataView> {
  const length = Math.min(
    file.size,
    LENGTHS.locator64 + LENGTHS.end + LONGEST_COMMENT,
  );
  const tail = await viewOf(file, file.size - length, length);
  let end = length - LENGTHS.end;
  while (numberAt(tail, end, 4) !== SIGNATURES.end) end -= 1;
  let [size, start] = [
    numberAt(tail, end + 12, 4),
    numberAt(tail, end + 16, 4),
  ];

  const locator = end - LENGTHS.locator64;
  if (locator >= 0 && numberAt(tail, locator, 4) === SIGNATURES.locator64) {
    const end64 = await viewOf(
      file,
      numberAt(tail, locator + 8, 8),
      LENGTHS.end64,
    );
    if (numberAt(end64, 0, 4) !== SIGNATURES.end64) throw damaged();
    [size, start] = [numberAt(end64, 40, 8), numberAt(end64, 48, 8)];
  }
  if (size > LARGEST_DIRECTORY) throw new RefusedFile({ code: 'tooManyFiles' });
  return viewOf(file, start, size);
}

function listingAt(directory: DataView, at: number, extraAt: number): Listing {
  let wideAt: number | undefined;
  const wide = (position: number): number => {
    const narrow = numberAt(directory, at + position, 4);
    if (narrow !== SEE_ZIP64) return narrow;
    if (wideAt === undefined) {
      let field = extraAt;
      while (numberAt(directory, field, 2) !== ZIP64_FIELD)
        field += 4 + numberAt(directory, field + 2, 2);
      wideAt = field + 4;
    } else wideAt += 8;
    return numberAt(directory, wideAt, 8);
  };
  return {
    flags: numberAt(directory, at + 8, 2),
    method: numberAt(directory, at + 10, 2),
    checksum: directory.getInt32(at + 16, true),
    // The ZIP64 field holds these three in this order.
    size: wide(24),
    packedSize: wide(20),
    offset: wide(42),
  };
}

function createUnpacker(method: number): (packed: Uint8Array) => Uint8Array {
  if (method === METHODS.stored) return packed => packed;
  let unpacked: Uint8Array;
  const inflate = new Inflate(piece => {
    unpacked = piece;
  });
  return packed => {
    try {
      inflate.push(packed);
    } catch {
      throw damaged();
    }
    return unpacked;
  };
}

function pourOf(file: ByteSource, listing: Listing): ByteStream['pour'] {
  const { flags, method, size, packedSize, offset } = listing;
  return async (take, pause) => {
    const isEncrypted = flags % 2 === 1;
    if (isEncrypted || !Object.values(METHODS).includes(method))
      throw new RefusedFile({ code: 'lockedArchive' });
    const header = await viewOf(file, offset, LENGTHS.file);
    const start =
      offset + LENGTHS.file + numberAt(header, 26, 2) + numberAt(header, 28, 2);
    if (
      numberAt(header, 0, 4) !== SIGNATURES.file ||
      start + packedSize > file.size
    )
      throw damaged();

    const unpack = createUnpacker(method);
    let [poured, checksum, fruitless] = [0, 0, 0];
    for (let done = 0; done < packedSize; done += READ_BYTES) {
      const packed = await file.read(
        start + done,
        Math.min(READ_BYTES, packedSize - done),
      );
      for (let at = 0; at < packed.length; at += INFLATE_BYTES) {
        const piece = unpack(packed.subarray(at, at + INFLATE_BYTES));
        poured += piece.length;
        // fflate keeps whatever it cannot unpack yet.
        fruitless = piece.length > 0 ? 0 : fruitless + INFLATE_BYTES;
        if (poured > size || fruitless > READ_BYTES) throw damaged();
        checksum = crc32(piece, checksum);
        if (!take(piece)) return;
        await pause(poured / size);
      }
    }
    if (poured !== size || checksum !== listing.checksum) throw damaged();
  };
}

/** The files whose path is wanted. None unpacks to more than its `size`. */
export async function listZip(
  file: ByteSource,
  wanted: RegExp,
): Promise<ZipEntry[]> {
  const directory = await readDirectory(file);
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  let at = 0;
  while (at < directory.byteLength) {
    if (numberAt(directory, at, 4) !== SIGNATURES.listing) throw damaged();
    const nameAt = at + LENGTHS.listing;
    const extraAt = nameAt + numberAt(directory, at + 28, 2);
    const next =
      extraAt +
      numberAt(directory, at + 30, 2) +
      numberAt(directory, at + 32, 2);
    if (next > directory.byteLength) throw damaged();
    const name = decoder.decode(
      new Uint8Array(
        directory.buffer,
        directory.byteOffset + nameAt,
        extraAt - nameAt,
      ),
    );
    if (wanted.test(name)) {
      const listing = listingAt(directory, at, extraAt);
      entries.push({ name, size: listing.size, pour: pourOf(file, listing) });
    }
    at = next;
  }
  return entries;
}
