import { buildServer } from '../../../scripts/build/server';

/** Each test starts a server of its own, and the bundle starts several times sooner than the source. */
export default function bundleServer(): Promise<void> {
  return buildServer();
}
