// Only the routes below are answered here, so API calls always go to the network.
import { clientsClaim } from 'workbox-core';
import { precacheAndRoute, PrecacheFallbackPlugin } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';
import { CacheFirst, NetworkOnly } from 'workbox-strategies';

const SKIA_CACHE = `skia-${process.env.SKIA_BUILD}`;

// The page comes from the server when it can, so that an update shows at the next load.
registerRoute(
  ({ request, url }) => request.mode === 'navigate' && url.pathname === '/',
  new NetworkOnly({
    networkTimeoutSeconds: 3,
    plugins: [
      {
        // A proxy answers 502 while the server is away.
        async fetchDidSucceed({ response }) {
          if (response.status >= 500) throw new Error(response.statusText);
          return response;
        },
      },
      new PrecacheFallbackPlugin({ fallbackURL: '/index.html' }),
    ],
  }),
);

precacheAndRoute(process.env.APP_FILES);

// Skia is larger than the rest together, so it is fetched and kept only once a chart shows.
registerRoute('/canvaskit.wasm', new CacheFirst({ cacheName: SKIA_CACHE }));

async function dropEarlierSkia() {
  const names = await globalThis.caches.keys();
  await Promise.all(
    names
      .filter(name => name.startsWith('skia-') && name !== SKIA_CACHE)
      .map(name => globalThis.caches.delete(name)),
  );
}

/** One page hears of the tap. A page that has to be opened gets the message once it listens. */
async function passOnTap(notification) {
  const [open] = await globalThis.clients.matchAll({ type: 'window' });
  const page = open ?? (await globalThis.clients.openWindow('/'));
  page?.postMessage(notification);
  await open?.focus();
}

globalThis.addEventListener('install', () => globalThis.skipWaiting());
globalThis.addEventListener('activate', event => {
  event.waitUntil(dropEarlierSkia());
});
globalThis.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(passOnTap(event.notification.data));
});
clientsClaim();
