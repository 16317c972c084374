import { z } from 'zod';
// eslint-disable-next-line import-x/no-restricted-paths -- only the type, so that no words come along
import type english from '../../locales/en/faults';

const valuesSchema = z.record(z.string(), z.union([z.string(), z.number()]));

/** What went wrong, before it is put into anyone's language. */
export const faultSchema = z.object({
  /** Names the words in `locales/`. A later server may send one that this release lacks. */
  key: z.string().optional(),
  /** The path of the field at fault, such as `sizes.0.volumeMl`. */
  field: z.string().optional(),
  values: valuesSchema.optional(),
  /** Words from elsewhere, for where the key is missing or unknown. */
  message: z.string().optional(),
});

export type Fault = z.infer<typeof faultSchema>;

type Messages = {
  [
    Key in keyof typeof english as Key extends `${infer Stem}_${'one' | 'other'}`
      ? Stem
      : Key
  ]: (typeof english)[Key];
};

type NamesIn<Message> =
  Message extends `${string}{{${infer Name}}}${infer Rest}`
    ? Name | NamesIn<Rest>
    : never;

export type FaultKey = keyof Messages;

type Details = { field?: string; cause?: unknown };

/** A key and its details. A fault whose words name a value cannot be made without it. */
export type FaultArguments<Key extends FaultKey = FaultKey, More = unknown> = [
  NamesIn<Messages[Key]>,
] extends [never]
  ? [key: Key, details?: Details & More & { values?: undefined }]
  : [
      key: Key,
      details: Details &
        More & { values: Record<NamesIn<Messages[Key]>, string | number> },
    ];

export function createFault<Key extends FaultKey>(
  ...[key, details]: FaultArguments<Key>
): Fault {
  const { field, values } = details ?? {};
  return { key, ...(field && { field }), ...(values && { values }) };
}

/** An error that carries a fault. Its own message is for developers. */
export class FaultError extends Error {
  constructor(
    readonly fault: Fault,
    options?: ErrorOptions,
  ) {
    super(
      [fault.field, fault.message ?? fault.key].filter(Boolean).join(': '),
      options,
    );
  }
}

export function faultError<Key extends FaultKey>(
  ...given: FaultArguments<Key>
): FaultError {
  return new FaultError(createFault<Key>(...given), { cause: given[1]?.cause });
}

/** A fault for a place that holds only text: a zod message, or an entry's stored failure. */
export function packFault(fault: Fault): string {
  return JSON.stringify(fault);
}

/** A schema's message. */
export function schemaFault<Key extends FaultKey>(
  ...given: FaultArguments<Key>
): string {
  return packFault(createFault<Key>(...given));
}

/** Undefined for text that is plain words. */
export function unpackFault(text: string): Fault | undefined {
  if (!text.startsWith('{')) return undefined;
  try {
    return faultSchema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}

/** Reads the API's English message, "field: Words.", which is all that 1.0.0 sent and stored. */
export function faultInMessage(text: string): Fault {
  const [, field, message] = /^([\w.-]+): (.+)$/s.exec(text) ?? [];
  return field ? { field, message } : { message: text };
}

/** Why the server refused an entry, from its `unsent.failure`. */
export function storedFault(failure: string): Fault {
  return unpackFault(failure) ?? faultInMessage(failure);
}

/** The fault in whatever was thrown. */
export function faultOf(error: unknown): Fault {
  if (error instanceof FaultError) return error.fault;
  return { message: error instanceof Error ? error.message : String(error) };
}

function firstIssue([issue]: readonly z.core.$ZodIssue[]): {
  path: PropertyKey[];
  message: string;
} {
  if (!issue) return { path: [], message: 'Invalid input.' };
  // The last branch of a union is the live shape, which is the one that the sender meant.
  const branch = issue.code === 'invalid_union' && issue.errors.at(-1);
  if (!branch) return issue;
  const inner = firstIssue(branch);
  return { path: [...issue.path, ...inner.path], message: inner.message };
}

/** The first fault that a schema found. */
export function firstFault(error: z.ZodError): Fault {
  const { path, message } = firstIssue(error.issues);
  const fault =
    unpackFault(message) ??
    createFault('invalidInput', { values: { fault: message } });
  return path.length > 0 ? { ...fault, field: path.join('.') } : fault;
}
