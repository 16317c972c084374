import { DAY_MS, HOUR_MS, MINUTE_MS } from '../core/data/time/calendar';

const KB = 1024;
const MB = 1024 * KB;

/** The bounds that only a server enforces. Those on a record's fields are in core. */
export const SERVER_LIMITS = {
  bodyBytes: 16 * KB,
  recordBodyBytes: 512 * KB,
  batchBodyBytes: 8 * MB,
  /** What may be under way in one process. A visitor is an address's calls without a token. */
  shares: {
    account: { requests: 64, bytes: 16 * MB },
    address: { requests: 1000, bytes: 24 * MB },
    all: { requests: 1500, bytes: 32 * MB },
    visitor: { requests: 250, bytes: 4 * MB },
    visitors: { requests: 1000, bytes: 4 * MB },
  },
  /** A body or reply up to this size counts only as a request. */
  smallBytes: 16 * KB,
  /** Beyond its address's bytes and everyone's, a reserve is kept for an account that holds this little. */
  modestBytes: 512 * KB,
  reserveBytes: 16 * MB,
  /** So is one of requests, for a caller with this few open, or four addresses could stop every sign-in. */
  modestRequests: 2,
  reserveRequests: 400,
  pagesAtOnce: 4,
  /** How long a connection may neither send nor read in the middle of a call. */
  silenceMs: 30_000,
  requestMs: 2 * MINUTE_MS,
  /** The largest page takes under six minutes at 50 kbit/s, uncompressed. */
  replyMs: 10 * MINUTE_MS,
  /** Under the app's own 15 seconds. Erasing that takes longer goes on after the answer. */
  deletionWaitMs: 10_000,
  /** Connections that wait to be accepted. Past it, a caller's system tries again a second later. */
  backlog: 4096,
  jsonDepth: 16,
  /** Entries in one array or object. */
  jsonWidth: 5000,
  /** Arrays and objects in one body. */
  jsonContainers: 120_000,
  jsonValues: 500_000,
  /** Meals, sizes and the like, in all the refused records of one batch. */
  faultyPartsPerBatch: 20_000,
  recordsPerAccount: 250_000,
  bytesPerAccount: 100 * MB,
  pageBytes: 2 * MB,
  /** A stored record above this size is read by itself, and counts against the next limit. */
  largeRecordBytes: 8 * KB,
  largeRecordBytesPerBatch: 4 * MB,
  requestsPerMinute: 3000,
  devicesPerAccount: 100,
  familiarDevicesPerAccount: 20,
  hashesAtOnce: 1,
  hashesWaiting: 200,
  tokenIdleMs: 90 * DAY_MS,
  /** How stale a token's last use may get, so that a poll is not a write. */
  tokenTouchMs: HOUR_MS,
  /** How long a call waits for that use to be written down, as behind a compaction. */
  tokenTouchWaitMs: 100,
  resetCodeMs: 15 * MINUTE_MS,
  resetCodeTries: 5,
  emailCodeMs: DAY_MS,
  emailCodeTries: 5,
  testPremiumMs: 30 * DAY_MS,
} as const;
