export const STATUS_OF = {
  invalid: 400,
  wrong_code: 400,
  wrong_credentials: 401,
  unauthorized: 401,
  account_deleted: 401,
  wrong_password: 403,
  purchases_off: 403,
  signups_closed: 403,
  not_found: 404,
  email_in_use: 409,
  email_unconfirmed: 409,
  too_large: 413,
  account_full: 413,
  too_many: 429,
  internal: 500,
  unavailable: 503,
};

type ErrorCode = keyof typeof STATUS_OF;
type Row = readonly [code: ErrorCode, english: string, field?: string];

/** Every refusal of the API, under a key that outlasts its wording. `{{name}}` stands for a value. */
// prettier-ignore
const REFUSALS = {
  malformedRequest: ['invalid', 'Its address, headers or length are malformed.', 'request'],
  wrongContentType: ['invalid', 'Use application/json.', 'Content-Type'],
  notJson: ['invalid', 'Send valid JSON, in UTF-8.', 'body'],
  tooDeep: ['invalid', 'Nest at most {{max}} levels.', 'body'],
  invalidInput: ['invalid', '{{fault}}'],
  commonPassword: ['invalid', 'That password is too common. Choose another.', 'password'],
  samePassword: ['invalid', 'Choose a password that differs from your current one.', 'password'],
  notDeviceId: ['invalid', "Use a device's id.", 'id'],
  idNotInPath: ['invalid', 'Use the id that is in the path.', 'id'],
  wrongCode: ['wrong_code', 'It is wrong, or no longer good. Check it, or ask for a new one.', 'code'],
  wrongCredentials: ['wrong_credentials', 'The email or the password is wrong.'],
  unauthorized: ['unauthorized', 'Sign in again.'],
  accountDeleted: ['account_deleted', 'This account was deleted.'],
  wrongPassword: ['wrong_password', 'That is not your password.', 'password'],
  purchasesOff: ['purchases_off', 'This server sells nothing.'],
  signUpsClosed: ['signups_closed', 'This server takes no new accounts. Ask its operator.'],
  emailNotListed: ['signups_closed', 'This server takes only the emails that its operator has listed.', 'email'],
  notFound: ['not_found', 'There is nothing at this address.'],
  emailInUse: ['email_in_use', 'That email has an account.', 'email'],
  emailUnconfirmed: ['email_unconfirmed', 'This email was never confirmed. Choose whether to keep its account or start empty.'],
  tooManyBytes: ['too_large', 'Send at most {{max}} bytes.', 'body'],
  tooManyEntries: ['too_large', 'It holds more than {{max}} entries in one list.', 'body'],
  tooManyValues: ['too_large', 'It holds more than {{max}} values.', 'body'],
  tooManyObjects: ['too_large', 'It holds more than {{max}} objects.', 'body'],
  listTooLong: ['too_large', '{{fault}}'],
  tooManyMalformed: ['too_large', 'Too many are malformed. The last fault was {{fault}}', 'records'],
  tooManyLargeRecords: ['too_large', 'Send fewer large records at once.', 'records'],
  accountFull: ['account_full', 'This account holds as many records as the server allows.'],
  waitAMinute: ['too_many', 'Too many tries. Try again in a minute.'],
  waitMinutes: ['too_many', 'Too many tries. Try again in {{count}} minutes.'],
  tooMuchAtOnce: ['too_many', 'Too much is under way at once. Try again shortly.'],
  busy: ['too_many', 'The server is busy. Try again shortly.'],
  failed: ['internal', 'The server failed. Try again.'],
  databaseDown: ['unavailable', 'The server cannot use its database just now. Try again shortly.'],
} as const satisfies Record<string, Row>;

export type RefusalKey = keyof typeof REFUSALS;

type Values = Record<string, string | number>;
type Details = {
  values?: Values;
  /** The field at fault, where it is not the table's. */
  field?: string;
  retryAfterMs?: number;
  cause?: unknown;
};

/** A refusal whose wording names a value cannot be made without it. */
type Arguments = {
  [
    Key in RefusalKey
  ]: (typeof REFUSALS)[Key][1] extends `${string}{{${infer Name}}}${string}`
    ? [key: Key, details: Details & { values: Record<Name, Values[string]> }]
    : [key: Key, details?: Details];
}[RefusalKey];

/** An error whose message is meant for the caller. It starts with the field at fault: "password: …" */
export class Refusal extends Error {
  readonly key: RefusalKey;

  readonly code: ErrorCode;

  readonly field?: string;

  readonly values: Values;

  readonly retryAfterMs?: number;

  constructor(...[key, details = {}]: Arguments) {
    const [code, english, usualField]: Row = REFUSALS[key];
    const { values = {}, field = usualField, retryAfterMs, cause } = details;
    const text = english.replace(/{{(\w+)}}/g, (_, name) => `${values[name]}`);
    super(field ? `${field}: ${text}` : text, { cause });
    this.key = key;
    this.code = code;
    this.field = field;
    this.values = values;
    this.retryAfterMs = retryAfterMs;
  }

  /** What the API sends: the status, and the body's `error`. */
  toReply(): { status: number; error: { code: ErrorCode; message: string } } {
    const { code, message } = this;
    return { status: STATUS_OF[code], error: { code, message } };
  }
}
