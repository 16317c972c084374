import { TIMEOUT_MS } from '../../clients/api/request';
import type { Clock } from '../../clients/clock/clock';
import { ServerRefusal, ServerUnreachable } from '../../core/models/errors';
import LIMITS from '../../core/models/limits';

/** A request sized for this long still arrives if the link loses half its speed. */
const AIM_MS = TIMEOUT_MS / 2;
const MOST_GROWTH = 10;
const SHRINK = 4;

/** Pulling and pushing each give way to the other after this long. */
const TURN_MS = 5000;

/** How many records one request should carry, learned from the requests before. */
export class Pace {
  constructor(
    private readonly clock: Clock,
    public size: number,
    private readonly most: number,
  ) {}

  /** Times a request for up to `asked` records. `carried` says how many it turned out to hold. */
  async time<Reply>(
    asked: number,
    request: () => Promise<Reply>,
    carried: (reply: Reply) => number = () => asked,
  ): Promise<Reply> {
    const startMs = this.clock.now();
    const tookMs = (): number => Math.abs(this.clock.now() - startMs);
    try {
      const reply = await request();
      // A slow reply shrinks nothing: the delay may be the link's, whatever the size.
      const fits = carried(reply) * Math.min(MOST_GROWTH, AIM_MS / tookMs());
      this.size = Math.min(this.most, Math.max(this.size, Math.ceil(fits)));
      return reply;
    } catch (error) {
      const timedOut = error instanceof ServerUnreachable && tookMs() > AIM_MS;
      // A server that has no room left keeps a reserve for small requests.
      const noRoom =
        error instanceof ServerRefusal && error.fault.key === 'busy';
      if (timedOut || noRoom) this.size = Math.ceil(asked / SHRINK);
      throw error;
    }
  }
}

export type Paces = { pages: Pace; batches: Pace };

/** A first page is small, since a new device that has more to fetch turns to the recent days. */
export function createPaces(clock: Clock): Paces {
  return {
    pages: new Pace(clock, 100, LIMITS.recordsPerPage),
    batches: new Pace(clock, 250, 250),
  };
}

/** Returns a check of whether the turn that starts now is over. */
export function startTurn(clock: Clock): () => boolean {
  const startMs = clock.now();
  return () => Math.abs(clock.now() - startMs) >= TURN_MS;
}
