import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { createShares } from './shares';

/** Expo puts a hash of the content in the name of every file under these. */
const HASHED = /^\/(_expo\/static|assets)\//;

/** Serves the web build, from its .br and .gz files where they exist. */
export default async function webApp(
  app: FastifyInstance,
  { root, limited }: { root: string; limited: boolean },
): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      // The defaults would upgrade requests to HTTPS, which breaks http://localhost.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // Skia is WebAssembly, and react-native-web writes its styles inline.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });
  if (limited) {
    const admit = createShares();
    app.addHook('onRequest', async (_, reply) => {
      admit(reply);
    });
  }
  app.addHook('onSend', async (request, reply) => {
    const lasting = HASHED.test(request.url) && reply.statusCode < 400;
    reply.header('vary', 'accept-encoding');
    reply.header(
      'cache-control',
      lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
    );
  });
  await app.register(staticFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
  });
}
