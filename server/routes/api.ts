import { constants } from 'node:zlib';
import compress, { type FastifyCompressOptions } from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { MINUTE_MS } from '../../core/data/time/calendar';
import { CALLS, type Call, type CallName } from '../../core/models/calls';
import { tooMany } from '../accounts/guards';
import { createAuthenticator, type ValidToken } from '../accounts/tokens';
import { addressOf } from '../http/address';
import { parseJson } from '../http/json';
import { createShares, type Place } from '../http/shares';
import { SERVER_LIMITS } from '../limits';
import { languageOf } from '../wording';
import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { checkInput, deviceSecretIn } from './checks';
import { emailConfirmationRoutes } from './emailConfirmation';
import { feedbackRoutes } from './feedback';
import type { Handlers, Services } from './handlers';
import { healthRoutes } from './health';
import { recordRoutes } from './records';

type SignedRequest = FastifyRequest & { session?: ValidToken; place?: Place };

const BODY_LIMITS: Partial<Record<CallName, number>> = {
  putRecord: SERVER_LIMITS.recordBodyBytes,
  putRecords: SERVER_LIMITS.batchBodyBytes,
};

/** JSON is never a page, so it needs few of the web app's headers. */
const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

const chunkSize = 256 * 1024;

/** The low levels already make records seven times smaller. */
const COMPRESSION: FastifyCompressOptions = {
  encodings: ['br', 'gzip'],
  threshold: 2048,
  zlibOptions: { chunkSize, level: 2 },
  brotliOptions: { chunkSize, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
  // A compressed body would get past the limits, which go by its declared length.
  globalDecompression: false,
};

function allHandlers(services: Services, app: FastifyInstance): Handlers {
  return {
    ...healthRoutes(services, app),
    ...authRoutes(services),
    ...accountRoutes(services),
    ...emailConfirmationRoutes(services),
    ...recordRoutes(services),
    ...feedbackRoutes(services),
  };
}

/** Mounts every call in `CALLS`, with its token check, its schemas and its limits. */
export default async function api(
  app: FastifyInstance,
  { services }: { services: Services },
): Promise<void> {
  const handlers = allHandlers(services, app);
  const authenticate = createAuthenticator(services, services.now);
  const admit = services.settings.rateLimits ? createShares() : undefined;

  app.decorateRequest('session');
  app.decorateRequest('place');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'buffer' },
    async (_: FastifyRequest, bytes: Buffer) => parseJson(bytes),
  );
  app.addHook('onRequest', (_, reply, done) => {
    reply.headers(API_HEADERS);
    done();
  });
  await app.register(compress, COMPRESSION);
  if (services.settings.rateLimits) {
    await app.register(rateLimit, {
      max: SERVER_LIMITS.requestsPerMinute,
      timeWindow: MINUTE_MS,
      keyGenerator: addressOf,
      errorResponseBuilder: (_, { ttl }) => tooMany(ttl),
    });
  }

  // These run after the rate limit and before the body is read.
  async function requireToken(request: SignedRequest, reply: FastifyReply) {
    const { headers } = request;
    const session = await authenticate(
      headers.authorization,
      deviceSecretIn(headers),
    );
    Object.assign(request, { session, place: admit?.(reply, session.userId) });
  }
  async function admitVisitor(request: SignedRequest, reply: FastifyReply) {
    // A call that takes no body holds nothing, and /health must always answer.
    if (!['GET', 'HEAD'].includes(request.method))
      Object.assign(request, { place: admit?.(reply) });
  }

  (Object.entries(CALLS) as [CallName, Call][]).forEach(([name, call]) => {
    const handle = handlers[name] as (input: object) => Promise<unknown>;
    async function respond(request: SignedRequest, reply: FastifyReply) {
      const answer = await handle({
        body: checkInput(call.body, request.body),
        query: checkInput(call.query, request.query),
        params: request.params,
        session: request.session,
        address: () => addressOf(request),
        deviceSecret: deviceSecretIn(request.headers),
        language: () => languageOf(request.headers['accept-language']),
      });
      reply.code(call.status);
      if (!call.reply) return undefined;
      const json =
        typeof answer === 'string' || Buffer.isBuffer(answer)
          ? answer
          : JSON.stringify(answer);
      reply.type('application/json; charset=utf-8');
      request.place?.holdReply(Buffer.byteLength(json));
      return json;
    }
    app.route({
      method: call.method,
      url: call.path,
      bodyLimit: BODY_LIMITS[name] ?? SERVER_LIMITS.bodyBytes,
      preParsing: call.open ? admitVisitor : requireToken,
      async handler(request: SignedRequest, reply) {
        const work = () => respond(request, reply);
        return (await (request.place?.during(work) ?? work())) ?? reply.send();
      },
    });
  });
}
