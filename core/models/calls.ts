import { z } from 'zod';
import {
  changeEmailSchema,
  changePasswordSchema,
  confirmEmailSchema,
  deleteAccountSchema,
  deviceSchema,
  resetConfirmSchema,
  resetRequestSchema,
  signInSchema,
  signUpRuleSchema,
  signUpSchema,
  signedInSchema,
  standingSchema,
  userSchema,
} from './account';
import { faultSchema } from './faults';
import { feedbackSchema } from './feedback';
import { dateSchema, idSchema, stampSchema } from './fields';
import LIMITS from './limits';

const { key, field, values } = faultSchema.shape;

const errorSchema = z.object({
  code: z.string(),
  /** In English, whatever language was asked for. */
  message: z.string(),
  // A 1.0.0 server leaves these out. Where they cannot be read, the message serves.
  key: key.catch(undefined),
  field: field.catch(undefined),
  values: values.catch(undefined),
});
export const errorReplySchema = z.object({ error: errorSchema });

/** Each record is checked by itself afterwards, so that a bad one stops no other. */
export const batchSchema = z.object({
  records: z.array(z.unknown()).max(LIMITS.recordsPerBatch),
});

export const batchReplySchema = z.object({
  results: z.array(
    z.object({
      status: z.int(),
      /** What stands, if it differs from what was sent. */
      record: z.unknown().optional(),
      error: errorSchema.optional(),
    }),
  ),
});

export const syncQuerySchema = z.object({
  since: stampSchema.optional(),
  /** The most records that the page may hold. */
  limit: z.coerce.number().int().min(1).max(LIMITS.recordsPerPage).optional(),
  /** Leaves out records of earlier days, except the latest weigh-ins. */
  from: dateSchema.optional(),
});

export const syncPageSchema = z.object({
  records: z.array(z.object({ type: z.string(), record: z.unknown() })),
  cursor: stampSchema,
  more: z.boolean(),
  /** The server's time, by which a device corrects the stamps of its edits. */
  now: stampSchema,
  /** Names this database. A restore changes it, and devices then sync everything afresh. */
  generation: z.string(),
  /** The email and premium as they stand. A 1.0.0 server leaves it out. */
  account: standingSchema.optional().catch(undefined),
});

/** A value from a later release reads as "not offered". */
const offeredSchema = z.preprocess(
  value => (value === undefined ? value : value === true),
  z.boolean(),
);

export const healthSchema = z.object({
  ok: z.literal(true),
  /** False when writes cannot be stored. Release 1.0.0 does not say. */
  writable: z.boolean().optional(),
  /** Whether codes go out by mail. */
  mail: offeredSchema,
  testPurchases: offeredSchema,
  /** Who may make an account. A 1.0.0 server leaves it out. */
  signUps: signUpRuleSchema.optional().catch(undefined),
});

const accountSchema = z.object({ user: userSchema });

export type Call = {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  summary: string;
  /** Set where the call needs no token. */
  open?: true;
  query?: z.ZodType;
  body?: z.ZodType;
  status: number;
  reply?: z.ZodType;
};

/** The whole HTTP interface. The app, the server, the fake server and the OpenAPI file all read it. */
export const CALLS = {
  health: {
    method: 'GET',
    path: '/health',
    summary:
      'Whether the database answers and stores writes, and what this server offers',
    open: true,
    status: 200,
    reply: healthSchema,
  },
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Make an account',
    open: true,
    body: signUpSchema,
    status: 201,
    reply: signedInSchema,
  },
  signIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    open: true,
    body: signInSchema,
    status: 200,
    reply: signedInSchema,
  },
  requestReset: {
    method: 'POST',
    path: '/auth/reset',
    summary: 'Mail a reset code',
    open: true,
    body: resetRequestSchema,
    status: 202,
    reply: healthSchema.pick({ mail: true }),
  },
  confirmReset: {
    method: 'POST',
    path: '/auth/reset/confirm',
    summary:
      'Set a new password with a reset code, and sign out every other device',
    open: true,
    body: resetConfirmSchema,
    status: 200,
    reply: signedInSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this token',
    status: 204,
  },
  account: {
    method: 'GET',
    path: '/account',
    summary: 'The user, with premium as it stands now',
    status: 200,
    reply: accountSchema,
  },
  testPurchase: {
    method: 'POST',
    path: '/account/test-purchase',
    summary: 'Take premium without payment, if test purchases are on',
    status: 200,
    reply: accountSchema,
  },
  changePassword: {
    method: 'POST',
    path: '/account/password',
    summary: 'Change the password, and sign out every other device',
    body: changePasswordSchema,
    status: 204,
  },
  changeEmail: {
    method: 'POST',
    path: '/account/email',
    summary: 'Change the email, with a notice to the old address',
    body: changeEmailSchema,
    status: 200,
    reply: accountSchema,
  },
  requestEmailCode: {
    method: 'POST',
    path: '/account/email/code',
    summary: 'Mail a new code that confirms the email',
    status: 202,
    reply: healthSchema.pick({ mail: true }),
  },
  confirmEmail: {
    method: 'POST',
    path: '/account/email/confirm',
    summary: 'Confirm the email with its code',
    body: confirmEmailSchema,
    status: 200,
    reply: accountSchema,
  },
  devices: {
    method: 'GET',
    path: '/account/devices',
    summary: 'The signed-in devices',
    status: 200,
    reply: z.object({ devices: z.array(deviceSchema) }),
  },
  signOutDevice: {
    method: 'DELETE',
    path: '/account/devices/:id',
    summary: 'Sign one device out',
    status: 204,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/account',
    summary: 'Delete the account and all that it stored',
    body: deleteAccountSchema,
    status: 204,
  },
  putRecord: {
    method: 'PUT',
    path: '/records/:type/:id',
    summary: 'Store one record, and get the one that now stands',
    body: z.unknown(),
    status: 200,
    reply: z.object({ record: z.unknown() }),
  },
  putRecords: {
    method: 'POST',
    path: '/records',
    summary: 'Store a batch of records',
    body: batchSchema,
    status: 200,
    reply: batchReplySchema,
  },
  sync: {
    method: 'GET',
    path: '/sync',
    summary: 'The records received after `since`, a page at a time',
    query: syncQuerySchema,
    status: 200,
    reply: syncPageSchema,
  },
  sendFeedback: {
    method: 'POST',
    path: '/feedback',
    summary: 'Send feedback',
    body: feedbackSchema,
    status: 201,
    reply: z.object({ id: idSchema }),
  },
  listFeedback: {
    method: 'GET',
    path: '/feedback',
    summary: 'The feedback that this account sent',
    status: 200,
    reply: z.object({
      feedback: z.array(
        feedbackSchema.extend({
          // A later release may have more categories and longer messages.
          category: z.string(),
          message: z.string(),
          createdAt: stampSchema,
        }),
      ),
    }),
  },
} as const satisfies Record<string, Call>;

export type CallName = keyof typeof CALLS;
export type CallBody<Name extends CallName> = (typeof CALLS)[Name] extends {
  body: infer Body;
}
  ? z.infer<Body>
  : undefined;
export type CallReply<Name extends CallName> = (typeof CALLS)[Name] extends {
  reply: infer Reply;
}
  ? z.infer<Reply>
  : undefined;
export type ErrorReply = z.infer<typeof errorSchema>;
export type SyncQuery = z.infer<typeof syncQuerySchema>;
export type SyncPage = z.infer<typeof syncPageSchema>;
export type BatchResult = z.infer<typeof batchReplySchema>['results'][number];
