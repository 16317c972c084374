// Devices hold data under these names, so none of them may change.

export const BROWSER_DATABASE = 'meal-reminder';
export const BROWSER_TABLE = 'values';

export const FORMAT_KEY = 'format';
export const SESSION_KEY = 'session';
export const DEVICE_CHOICES_KEY = 'choices';
export const TOKEN_KEY = 'token';

export const deviceSecretKey = (server: string): string => `secret/${server}`;

/** Stands between a key and a number, in the key of an unreadable value's copy. */
export const DAMAGED_COPY = '#aside';

export const accountPrefix = (account: string): string => `account/${account}/`;

// These follow an account's prefix.
export const PROGRESS_KEY = 'progress';
export const FLAGGED_SHARDS_KEY = 'marked';
export const FEEDBACK_DRAFT_KEY = 'feedbackDraft';
export const SHARD_PREFIX = 'shard/';
export const SUMMARY_PREFIX = 'summary/';
export const UNKNOWN_PREFIX = 'unknown/';
export const UNKNOWN_OFFERS_KEY = 'offers';

/** An account is named by its server and its user id, neither of which has a slash. */
export const isProgressKey = (key: string): boolean =>
  key === accountPrefix(key.split('/').slice(1, 3).join('/')) + PROGRESS_KEY;

/** The last answers to notifications, so that one which is delivered twice acts once. */
export const ANSWERS_KEY = 'answers';
export const OCCASIONS_KEY = 'occasions';
