import type { FastifyBaseLogger } from 'fastify';
import type {
  CALLS,
  CallBody,
  CallName,
  CallReply,
  SyncQuery,
} from '../../core/models/calls';
import type { Language } from '../../core/models/locale';
import type { Guards } from '../accounts/guards';
import type { ValidToken } from '../accounts/tokens';
import type { Database } from '../db/database';
import type { Mailer } from '../mail';
import type { ServerSettings } from '../settings';

export type Services = Database & {
  settings: ServerSettings;
  now: () => number;
  guards: Guards;
  mailer: Mailer;
  log: FastifyBaseLogger;
};

export type CallInput<Name extends CallName> = {
  body: CallBody<Name>;
  query: SyncQuery;
  params: { type?: string; id?: string };
  session: (typeof CALLS)[Name] extends { open: true } ? undefined : ValidToken;
  address: () => string;
  deviceSecret?: string;
  /** The language of any mail that the call sends. */
  language: () => Language;
};

export type Json = string | Buffer;

/** A handler answers with its reply, or with the reply's JSON. */
export type Handlers<Names extends CallName = CallName> = {
  [Name in Names]: (
    input: CallInput<Name>,
  ) => Promise<
    CallReply<Name> extends undefined ? void : CallReply<Name> | Json
  >;
};
