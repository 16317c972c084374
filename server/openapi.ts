import { z } from 'zod';
import {
  DEVICE_SECRET_HEADER,
  deviceSecretSchema,
} from '../core/models/account';
import {
  CALLS,
  batchReplySchema,
  errorReplySchema,
  syncPageSchema,
  type Call,
  type CallName,
} from '../core/models/calls';
import { idSchema } from '../core/models/fields';
import LIMITS from '../core/models/limits';
import {
  RECORD_TYPES,
  rulesOf,
  recordTypeSchema,
} from '../core/models/records';
import { STATUS_OF } from '../core/models/refusals';
import manifest from '../package.json';

type Direction = 'input' | 'output';

const pointer = (name: string) => ({ $ref: `#/components/schemas/${name}` });
/** Stands for a component inside a zod schema. */
const component = (name: string) => z.custom().meta(pointer(name));

function jsonSchema(schema: z.ZodType, io: Direction): object {
  const { $schema, ...described } = z.toJSONSchema(schema, {
    io,
    unrepresentable: 'any',
    override: ({ jsonSchema: node }) => {
      // A format says the same as zod's long pattern. A stamp's length is checked once it is in UTC.
      if (node.format) Reflect.deleteProperty(node, 'pattern');
      if (node.format === 'date-time')
        ['minLength', 'maxLength'].forEach(key =>
          Reflect.deleteProperty(node, key),
        );
      // Later releases may add fields.
      if (node.additionalProperties === false)
        Reflect.deleteProperty(node, 'additionalProperties');
    },
  });
  return described;
}

const json = (schema: object) => ({ 'application/json': { schema } });

/** `CALLS` leaves records unknown, since each is checked by itself. Here they get their shapes. */
const WITH_RECORDS: Partial<Record<CallName, Pick<Call, 'body' | 'reply'>>> = {
  putRecord: {
    body: component('Record'),
    reply: z.object({ record: component('Record') }),
  },
  putRecords: {
    body: z.object({
      records: z.array(component('Envelope')).max(LIMITS.recordsPerBatch),
    }),
    reply: z.object({
      results: z.array(
        batchReplySchema.shape.results.element.extend({
          record: component('Record').optional(),
        }),
      ),
    }),
  },
  sync: {
    reply: syncPageSchema.extend({ records: z.array(component('Envelope')) }),
  },
};

function parametersOf({ path, query }: Call): object[] {
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: jsonSchema(name === 'type' ? recordTypeSchema : idSchema, 'input'),
  }));
  const fields = query instanceof z.ZodObject ? query.shape : {};
  const inQuery = Object.entries(fields).map(([name, schema]) => ({
    name,
    in: 'query',
    schema: jsonSchema(schema, 'input'),
  }));
  const inHeader = {
    name: DEVICE_SECRET_HEADER,
    in: 'header',
    schema: jsonSchema(deviceSecretSchema, 'input'),
  };
  return [...inPath, ...inQuery, inHeader];
}

function operation(name: CallName): object {
  const call: Call = { ...CALLS[name], ...WITH_RECORDS[name] };
  const { summary, open, body, status, reply } = call;
  return {
    operationId: name,
    summary,
    security: open ? [] : [{ token: [] }],
    parameters: parametersOf(call),
    requestBody: body && {
      required: true,
      content: json(jsonSchema(body, 'input')),
    },
    responses: {
      [status]: {
        description: 'Done',
        content: reply && json(jsonSchema(reply, 'output')),
      },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

function recordSchemas(): object {
  const ofType = RECORD_TYPES.map(type => [
    type,
    jsonSchema(
      z.union([rulesOf(type).schema, rulesOf(type).tombstone]),
      'input',
    ),
  ]);
  const envelopes = RECORD_TYPES.map(type =>
    z.object({ type: z.literal(type), record: component(type) }),
  );
  return {
    ...Object.fromEntries(ofType),
    Record: { anyOf: RECORD_TYPES.map(pointer) },
    Envelope: jsonSchema(z.union(envelopes), 'input'),
  };
}

/** The text of docs/openapi.json. */
export function openApiText(): string {
  const paths: Record<string, object> = {};
  (Object.keys(CALLS) as CallName[]).forEach(name => {
    const path = CALLS[name].path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {
      ...paths[path],
      [CALLS[name].method.toLowerCase()]: operation(name),
    };
  });
  const codes = Object.entries(STATUS_OF).map(
    ([code, status]) => `${status} ${code}`,
  );
  const document = {
    openapi: '3.1.0',
    info: { title: 'Meal Reminder', version: manifest.version },
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: {
          description: codes.join(', '),
          content: json(jsonSchema(errorReplySchema, 'output')),
        },
      },
      schemas: recordSchemas(),
    },
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}
