import { gzipSync } from 'node:zlib';

const LATENCY_MS = 150;

/**
 * A `fetch` to the world's server whose bodies take time on its clock. Replies are compressed and
 * requests are not, as on the real wire. `requests` lists each one, and whether it was given up.
 */
export default function createSlowLink(
  { clock, server },
  speeds: { downKbit?: number; upKbit?: number },
) {
  const requests: { url: URL; method: string; timedOut: boolean }[] = [];

  const carry = (bytes: number, kbit: number, signal: AbortSignal) =>
    new Promise<void>((resolve, reject) => {
      clock.after(LATENCY_MS + (bytes * 8) / kbit, resolve);
      signal.addEventListener('abort', () => reject(new Error('Aborted')));
    });

  async function fetch(url, init) {
    const request = { url: new URL(url), method: init.method, timedOut: false };
    requests.push(request);
    init.signal.addEventListener('abort', () => {
      request.timedOut = true;
    });
    await carry(init.body?.length ?? 0, speeds.upKbit ?? Infinity, init.signal);
    const response = await server.fetch(url, init);
    const body = await response.clone().text();
    await carry(
      gzipSync(body, { level: 2 }).length,
      speeds.downKbit ?? Infinity,
      init.signal,
    );
    return response;
  }

  return { fetch, requests, speeds };
}
