import path from 'node:path';
import envPaths from 'env-paths';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { newEmailSchema } from '../core/models/account';
import { firstFault } from '../core/models/faults';
import { describeFault } from './wording';
import type { SignUps } from './accounts/signUps';

const switchSchema = z
  .enum(['on', 'off'], 'Use on or off.')
  .transform(text => text === 'on');

function addressSchema(protocol: RegExp, example: string) {
  const message = `Use an address such as ${example}.`;
  return z
    .string()
    .refine(
      text => URL.canParse(text) && protocol.test(new URL(text).protocol),
      message,
    );
}

const PORT_FAULT = 'Use a port from 0 to 65535.';
const NEARBY_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];

const proxiesSchema = z
  .string()
  .transform(text => {
    if (text === 'off') return [];
    if (text === 'on') return 'nearest';
    return text.split(',').map(entry => entry.trim());
  })
  .refine(
    entries =>
      entries === 'nearest' ||
      entries.every(
        entry =>
          NEARBY_NETWORKS.includes(entry) ||
          (/[.:]/.test(entry) &&
            !entry.endsWith('/0') &&
            (ipaddr.isValid(entry) || ipaddr.isValidCIDR(entry))),
      ),
    "Use off, on, or your proxies' addresses, such as 10.0.0.5,10.1.0.0/16.",
  );

const signUpsSchema = z
  .string()
  .transform((text): SignUps => {
    if (text === 'open' || text === 'closed') return text;
    return text
      .toLowerCase()
      .split(',')
      .map(entry => entry.trim())
      .filter(Boolean);
  })
  .refine(
    signUps =>
      !Array.isArray(signUps) ||
      z.array(newEmailSchema).min(1).safeParse(signUps).success,
    'Use open, closed, or whole emails with commas between them.',
  );

const environmentSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z
      .string()
      .regex(/^\d+$/, PORT_FAULT)
      .transform(Number)
      .refine(port => port <= 65535, PORT_FAULT)
      .default(3000),
    DATA_DIR: z
      .string()
      .default(envPaths('meal-reminder', { suffix: '' }).data),
    DATABASE_URL: addressSchema(
      /^postgres(ql)?:$/,
      'postgres://user:password@host/database',
    ).optional(),
    SMTP_URL: addressSchema(
      /^smtps?:$/,
      'smtps://user:password@mail.example.com',
    ).optional(),
    MAIL_FROM: z
      .string()
      .regex(/^.+@.+$/, 'Use an address such as reminders@example.com.')
      .optional(),
    TRUST_PROXY: proxiesSchema.default([]),
    SIGNUPS: signUpsSchema.default('open'),
    TEST_PURCHASES: switchSchema.default(false),
    RATE_LIMITS: switchSchema.default(true),
    WEB_DIR: z.string().optional(),
  })
  .refine(env => !env.SMTP_URL || env.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'Set it to the address that mail comes from, since SMTP_URL is set.',
  });

export type ServerSettings = {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  /** `nearest` is whichever machine of a private network makes the connection. */
  trustedProxies: string[] | 'nearest';
  signUps: SignUps;
  testPurchases: boolean;
  rateLimits: boolean;
  webDir?: string;
};

/** Throws an error that starts with the name of the first wrong setting. An empty one counts as unset. */
export function readSettings(
  environment: Record<string, string | undefined>,
): ServerSettings {
  const { data: env, error } = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, text]) => text)),
  );
  if (error) throw new Error(describeFault(firstFault(error)));
  return {
    host: env.HOST,
    port: env.PORT,
    dataDir: path.resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    trustedProxies: env.TRUST_PROXY,
    signUps: env.SIGNUPS,
    testPurchases: env.TEST_PURCHASES,
    rateLimits: env.RATE_LIMITS,
    webDir: env.WEB_DIR && path.resolve(env.WEB_DIR),
  };
}
