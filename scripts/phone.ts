import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { lanNetwork } from 'lan-network';
import { buildServer, PROGRAM } from './build/server';
import { runScript, startExpo } from './tools';

const EVERY_ADDRESS = ['0.0.0.0', '::'];

/** The address by which a phone reaches this machine. HOST chooses among several. */
async function addressForPhones(): Promise<string> {
  const { HOST } = process.env;
  if (HOST && !EVERY_ADDRESS.includes(HOST)) return HOST;
  const { address, internal } = await lanNetwork({ noDhcp: true });
  if (!internal) return address;
  throw new Error(
    "This machine is on no network. Join the phone's Wi-Fi, or set HOST to an address that the phone reaches.",
  );
}

runScript(async () => {
  const { iphone } = parseArgs({
    options: { iphone: { type: 'boolean' } },
  }).values;
  const address = await addressForPhones();
  const { HOST = address, PORT = '3000' } = process.env;
  await buildServer();
  if (!iphone)
    console.log(
      'Scan the code with Expo Go on Android. For an iPhone, see docs/phones.md.',
    );

  const server = spawn(
    process.execPath,
    ['--env-file=scripts/tryout.env', PROGRAM, 'serve'],
    { stdio: ['ignore', 'inherit', 'inherit'], env: { ...process.env, HOST } },
  );
  const reach = address === '127.0.0.1' ? ['--localhost'] : [];
  const expo = startExpo(['start', ...reach], {
    // Expo Go on iOS opens only a project whose tools are signed in, which they are not offline.
    ...(iphone && { EXPO_OFFLINE: '0' }),
    EXPO_PUBLIC_SERVER_URL: `http://${address}:${PORT}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: address,
  });

  // Neither is of use without the other.
  const stopBoth = (): void => [server, expo].forEach(child => child.kill());
  process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);
  const [code] = await Promise.race([once(server, 'exit'), once(expo, 'exit')]);
  stopBoth();
  process.exitCode = code ?? 0;
});
