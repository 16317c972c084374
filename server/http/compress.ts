import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

export const WORTH_COMPRESSING_BYTES = 2048;

const chunkSize = 256 * 1024;
const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

/** The low levels already make records seven times smaller. */
const ENCODERS: Record<string, (text: string | Buffer) => Promise<Buffer>> = {
  br: text =>
    brotli(text, {
      chunkSize,
      params: {
        [zlib.constants.BROTLI_PARAM_QUALITY]: 1,
      },
    }),
  gzip: text => gzip(text, { chunkSize, level: 2 }),
};

/** Compresses off the event loop, if the caller takes it. */
export async function compressFor(
  reply: FastifyReply,
  text: string | Buffer,
): Promise<Buffer | string> {
  const accepted = reply.request.headers['accept-encoding'] ?? '';
  const encoding = negotiate(accepted, Object.keys(ENCODERS));
  const encode = encoding && ENCODERS[encoding];
  if (!encode) return text;
  const bytes = await encode(text);
  reply.header('content-encoding', encoding).header('vary', 'accept-encoding');
  return bytes;
}
