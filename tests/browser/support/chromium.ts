import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ??
  NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);

/** Chromium from CHROMIUM_PATH or PATH, or else an installed Google Chrome. */
export const LAUNCH_OPTIONS: LaunchOptions = {
  ...(executablePath ? { executablePath } : { channel: 'chrome' }),
  // Skia needs WebGL, which SwiftShader provides without a GPU.
  args: ['--enable-unsafe-swiftshader', '--disable-quic'],
};
