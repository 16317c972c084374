import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';
import { PROGRAM, buildServer } from '../../scripts/build/server';
import { SERVER_LIMITS } from '../../server/limits';
import { createApiDriver } from '../support/apiDriver';
import { createServerProcess } from '../support/serverProcess';
import {
  askFirstSyncs,
  drinks,
  halfSendBodies,
  hangUp,
  withStatus,
  type OpenCall,
} from './floods';

const MEMORY_CAP_MB = 200;
const TEN_YEARS_OF_RECORDS = 36_500;
const LONGEST_FLOOD_MS = SERVER_LIMITS.silenceMs + 15_000;

/** The most resident memory that a process has had, which Linux keeps. */
function peakMb(pid: number) {
  const status = readFileSync(`/proc/${pid}/status`, 'utf8');
  return Math.round((Number(/VmHWM:\s+(\d+)/.exec(status)[1]) * 1024) / 1e6);
}

/** One account floods the bundled program, while another uses it. Past the cap it is killed. */
export async function floodDrill(settings: Record<string, string>) {
  await buildServer();
  const server = createServerProcess(settings, {
    cwd: '.',
    program: [PROGRAM],
  });
  let calls: OpenCall[] = [];
  try {
    const api = createApiDriver((await server.start()).url);
    const [flooder, other] = [await api.signUp(), await api.signUp()];
    await api.seed(flooder, 'drinkLog', drinks(TEN_YEARS_OF_RECORDS));

    const measure = async (flood: typeof halfSendBodies) => {
      // A new process, so that the peak is this flood's.
      await server.stop();
      await server.start();
      const idleMb = peakMb(server.pid());
      const slowest = { healthMs: 0, writeMs: 0, syncMs: 0 };
      const time = async (name, call) => {
        const startMs = Date.now();
        await call();
        slowest[name] = Math.max(slowest[name], Date.now() - startMs);
      };
      calls = flood(server.url, flooder.token);
      const startMs = Date.now();
      while (calls.some(({ status, socket }) => !status && !socket.destroyed)) {
        await time('healthMs', () => api.ok('health'));
        await time('writeMs', () => api.seed(other, 'drinkLog', drinks(1)));
        await time('syncMs', () => api.pull(other));
        const peak = peakMb(server.pid());
        assert.ok(peak < MEMORY_CAP_MB, `The server took ${peak} MB.`);
        assert.ok(
          Date.now() - startMs < LONGEST_FLOOD_MS,
          'Requests stay open.',
        );
        await pause(100);
      }
      const figures = {
        served: withStatus(calls, 200),
        refused: withStatus(calls, 429),
        cutOff: withStatus(calls, undefined),
        seconds: Math.round((Date.now() - startMs) / 1000),
        idleMb,
        peakMb: peakMb(server.pid()),
        ...slowest,
      };
      assert.ok(
        figures.peakMb < MEMORY_CAP_MB,
        `The server took ${figures.peakMb} MB.`,
      );
      hangUp(calls);
      return figures;
    };
    return {
      halfSentBodies: await measure(halfSendBodies),
      firstSyncs: await measure(askFirstSyncs),
    };
  } finally {
    hangUp(calls);
    await server.dispose();
  }
}
