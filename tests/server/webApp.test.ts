import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterTest, serve } from './harness';

const BUNDLE = '/_expo/static/js/app-1a2b.js';

async function withWebApp() {
  const folder = mkdtempSync(path.join(tmpdir(), 'meal-reminder-'));
  afterTest(() => rmSync(folder, { recursive: true }));
  const WEB_DIR = path.join(folder, 'web');
  mkdirSync(path.join(WEB_DIR, path.dirname(BUNDLE)), { recursive: true });
  [
    '/index.html',
    '/index.html.br',
    '/sw.js',
    '/canvaskit.wasm',
    '/canvaskit.wasm.br',
    BUNDLE,
    `${BUNDLE}.br`,
    `${BUNDLE}.gz`,
    '/../outside',
  ].forEach(name => writeFileSync(path.join(WEB_DIR, name), name));
  const { app } = await serve({ WEB_DIR });
  return (url, headers = {}) => app.inject({ url, headers });
}

test.each([
  [BUNDLE, 'gzip, br', `${BUNDLE}.br`, 'javascript'],
  [BUNDLE, 'gzip', `${BUNDLE}.gz`, 'javascript'],
  [BUNDLE, '', BUNDLE, 'javascript'],
  ['/', 'br', '/index.html.br', 'html'],
  ['/', 'gzip', '/index.html', 'html'],
  ['/sw.js', 'br', '/sw.js', 'javascript'],
  ['/canvaskit.wasm', 'br', '/canvaskit.wasm.br', 'wasm'],
])('%s for "%s" is the file %s', async (url, accepted, file, type) => {
  const { body, headers } = await (
    await withWebApp()
  )(url, { 'accept-encoding': accepted });
  expect(body).toBe(file);
  expect(headers['content-encoding']).toBe(
    { '.br': 'br', '.gz': 'gzip' }[path.extname(file)],
  );
  expect(headers['content-type']).toContain(type);
  expect(headers.vary).toBe('accept-encoding');
});

test('only hashed files that exist are kept for good', async () => {
  const get = await withWebApp();
  const caching = async url => (await get(url)).headers['cache-control'] ?? '';
  expect(await caching(BUNDLE)).toBe('public, max-age=31536000, immutable');
  expect([
    await caching('/'),
    await caching('/sw.js'),
    await caching('/health'),
  ]).toEqual(['no-cache', 'no-cache', 'no-store']);
  expect(await caching('/_expo/static/js/gone.js')).not.toContain('max-age');
  expect(
    (await get('/', { 'if-none-match': (await get('/')).headers.etag }))
      .statusCode,
  ).toBe(304);
});

test('the page may run its own scripts and WebAssembly, and nothing else', async () => {
  const get = await withWebApp();
  const policy = (await get('/')).headers['content-security-policy'];
  expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(policy).toContain("frame-ancestors 'none'");
  expect(policy).not.toContain('upgrade-insecure-requests');
  expect((await get('/sync')).headers).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'none'"),
    'x-content-type-options': 'nosniff',
  });
});

test.each([
  '/missing',
  '/%2e%2e/outside',
  '/..%2foutside',
  '/%00',
  '/_expo/',
  `/${'x'.repeat(3000)}`,
])('a path that is no file of the app is refused (%#)', async url => {
  const reply = await (await withWebApp())(url, { 'accept-encoding': 'br' });
  expect([400, 404]).toContain(reply.statusCode);
  expect(reply.json().error.code).toMatch(/invalid|not_found/);
});
