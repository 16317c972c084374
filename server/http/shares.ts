import type { FastifyReply } from 'fastify';
import { Refusal } from '../../core/models/refusals';
import { SERVER_LIMITS } from '../limits';
import { addressOf } from './address';
import { whenOver } from './whenOver';

type Amount = { requests: number; bytes: number };
type Tally = Amount & { limit: Amount };

/** One request's part of the shares. It ends with the reply, or when the caller has gone. */
export type Place = {
  /** Keeps the place during the work, since a caller who hangs up does not stop that. */
  during<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Counts the reply in place of the body. It may refuse, so a large reply's call must be safe to repeat. */
  holdReply(bytes: number): void;
};

type Admit = (reply: FastifyReply, userId?: string) => Place;

const {
  shares,
  smallBytes,
  modestBytes,
  reserveBytes,
  modestRequests,
  reserveRequests,
} = SERVER_LIMITS;
const RETRY = { retryAfterMs: 1000 };

/** A body without a declared length may be as long as its route allows. A longer one is never read. */
function bodyBytesOf({ request }: FastifyReply): number {
  const { headers } = request;
  const declared = Number(headers['content-length'] ?? 0);
  const chunked = 'transfer-encoding' in headers;
  if (!chunked && declared <= smallBytes) return declared;
  const { bodyLimit } = request.routeOptions;
  if (chunked) return bodyLimit;
  return declared > bodyLimit ? 0 : declared;
}

/** The number of open requests is bound enough for small bodies and replies. */
const counted = (bytes: number): number => (bytes > smallBytes ? bytes : 0);

/** The first tally is the caller's own. One who holds little may use the others' reserve. */
function checkRoom([own, ...wider]: Tally[], more: Amount): void {
  const exceeds = ({ requests, bytes, limit }: Tally, reserve: Amount) =>
    (more.requests > 0 &&
      requests + more.requests > limit.requests + reserve.requests) ||
    (more.bytes > 0 && bytes + more.bytes > limit.bytes + reserve.bytes);
  if (!own || exceeds(own, { requests: 0, bytes: 0 }))
    throw new Refusal('tooMuchAtOnce', RETRY);
  const reserve = {
    requests: own.requests < modestRequests ? reserveRequests : 0,
    bytes: own.bytes + more.bytes <= modestBytes ? reserveBytes : 0,
  };
  if (wider.some(tally => exceeds(tally, reserve)))
    throw new Refusal('busy', RETRY);
}

/**
 * Bounds the requests and bytes that an account, an address and all callers have under way. Callers
 * without a token are counted apart, so they take nothing from those who are signed in.
 */
export function createShares(): Admit {
  const tallies = new Map<string, Tally>();

  return (reply, userId) => {
    const address = addressOf(reply.request);
    const limits: [string, Amount][] = userId
      ? [
          [`account ${userId}`, shares.account],
          [`address ${address}`, shares.address],
          ['all', shares.all],
        ]
      : [
          [`visitor ${address}`, shares.visitor],
          ['visitors', shares.visitors],
        ];
    const mine = limits.map(
      ([key, limit]) => tallies.get(key) ?? { requests: 0, bytes: 0, limit },
    );
    const add = (requests: number, bytes: number) =>
      limits.forEach(([key], index) => {
        const tally = mine[index] as Tally;
        tally.requests += requests;
        tally.bytes += bytes;
        if (tally.requests > 0) tallies.set(key, tally);
        else tallies.delete(key);
      });

    let held = counted(bodyBytesOf(reply));
    let holders = 1;
    let deadline: NodeJS.Timeout | undefined;
    const letGo = () => {
      holders -= 1;
      if (holders > 0) return;
      clearTimeout(deadline);
      add(-1, -held);
    };
    const { socket } = reply.request.raw;
    if (socket.destroyed) throw new Refusal('busy', RETRY);
    checkRoom(mine, { requests: 1, bytes: held });
    add(1, held);
    whenOver(reply, letGo);

    return {
      async during(work) {
        if (holders === 0) throw new Refusal('busy', RETRY);
        holders += 1;
        try {
          return await work();
        } finally {
          letGo();
        }
      },
      holdReply(size) {
        const bytes = counted(size) - held;
        if (bytes === 0) return;
        checkRoom(mine, { requests: 0, bytes });
        add(0, bytes);
        held += bytes;
        if (held > 0)
          deadline = setTimeout(() => socket.destroy(), SERVER_LIMITS.replyMs);
      },
    };
  };
}
