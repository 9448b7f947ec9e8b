// Usage: tsx scripts/openApi.ts [--check]
// Writes docs/openapi.json: requests from the calls' zod schemas, answers from their declared types.
import { readFileSync, writeFileSync } from 'node:fs';
import { z } from 'zod';
import { ENTERED_AT_HEADER, type Access, type Call } from '../core/api/call';
import { calls } from '../core/api/calls';
import { description, version } from '../package.json';
import { readAnswerSchemas } from './answerSchemas';

const FILE = 'docs/openapi.json';

const CALLERS: Record<Access, string> = {
  public: 'Needs no token.',
  account: 'For a signed-in address, with or without a facility.',
  accountOrStation: 'For a signed-in address or a station.',
  staff: 'For staff.',
  admin: 'For admins.',
  staffOrStation: 'For staff or a station.',
  wearable: 'For a wearable, with its secret as the bearer token.',
};

const { answers, errorSchema, components } = readAnswerSchemas();

function inputSchema(schema: z.ZodType): z.core.JSONSchema.BaseSchema {
  const { $schema, ...json } = z.toJSONSchema(schema, {
    io: 'input',
    override: ({ jsonSchema }) => void (jsonSchema.format && delete jsonSchema.pattern),
  });
  return json;
}

const json = (schema: object): object => ({ content: { 'application/json': { schema } } });

function parametersOf(call: Call): object[] {
  const { properties = {}, required = [] } = call.query ? inputSchema(call.query) : {};
  const uuid = { type: 'string', format: 'uuid' };
  const isCareWrite = 'build' in call || 'apply' in call;
  return [
    ...(call.path.includes(':id') ? [{ name: 'id', in: 'path', required: true, schema: uuid }] : []),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
    ...('apply' in call ? [{ name: 'idempotency-key', in: 'header', schema: uuid }] : []),
    ...(isCareWrite
      ? [{ name: ENTERED_AT_HEADER, in: 'header', schema: { type: 'string', format: 'date-time' } }]
      : []),
  ];
}

const paths: Record<string, Record<string, object>> = {};
for (const [name, call] of Object.entries<Call>(calls)) {
  (paths[call.path.replace(':id', '{id}')] ??= {})[call.method.toLowerCase()] = {
    operationId: name,
    summary: call.summary,
    description: CALLERS[call.access],
    security: call.access === 'public' ? [] : [{ bearer: [] }],
    parameters: parametersOf(call),
    requestBody: call.body && call.method !== 'DELETE' ? json(inputSchema(call.body)) : undefined,
    responses: {
      200: { description: 'Done', ...json(answers[name] ?? { type: 'object' }) },
      default: { $ref: '#/components/responses/Refused' },
    },
  };
}

const refused = {
  description: 'Refused',
  ...json({ type: 'object', properties: { error: errorSchema }, required: ['error'] }),
};
const text = `${JSON.stringify(
  {
    openapi: '3.1.0',
    info: { title: 'Diabetes Care', description, version },
    servers: [{ url: '/api' }],
    paths,
    components: {
      schemas: components,
      responses: { Refused: refused },
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    },
  },
  null,
  1,
)}\n`;

if (!process.argv.includes('--check')) writeFileSync(FILE, text);
else if (readFileSync(FILE, 'utf8') !== text) {
  console.error(`${FILE} is out of date. Run: npm run openapi`);
  process.exit(1);
}
