import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import * as contract from '@sesafar/contract';
import { takesKey, type Access, type Route } from '@sesafar/contract';
import project from '../package.json' with { type: 'json' };

const { DEVICE_HEADER, download, refusals, routes, SEARCH_HEADER, sendsQuery, successStatus } = contract;

export const OPENAPI_FILE = new URL('../docs/openapi.json', import.meta.url);

const PARAMETER = /:(\w+)/g;
const FILE = { type: 'string', contentMediaType: 'application/octet-stream' } as const;

const audiences: Record<Access, string> = {
  public: 'For anyone.',
  user: 'For a signed-in user.',
  booker: 'For a pilgrim or a family member.',
  partner: 'For an approved partner.',
  admin: 'For an admin.',
};

const refusal = z.object({
  code: z.enum(Object.keys(refusals)),
  message: z.string(),
  details: z.looseObject({}).optional(),
});
const refusalTable = [
  '| Status | Code | Meaning |\n|---|---|---|',
  ...Object.entries(refusals).map(([code, [status, message]]) => `| ${status} | \`${code}\` | ${message} |`),
].join('\n');
const signature = z.object({
  'webhook-id': z.string(),
  'webhook-timestamp': z.string(),
  'webhook-signature': z.string(),
});

const search = z.object({
  [SEARCH_HEADER]: z.string().optional().describe('`q`, percent-encoded, to keep it out of the URL'),
});
const KNOWS_DEVICES = ['requestCode', 'verifyCode', 'refreshSession', 'changeContact'];

const json = (schema: z.ZodType): ZodOpenApiContentObject => ({ 'application/json': { schema } });

function request(route: Route): Pick<ZodOpenApiOperationObject, 'requestParams' | 'requestBody'> {
  if (route.body === 'signed') {
    const description = 'The webhook described in gateway-protocol.md';
    return { requestParams: { header: signature }, requestBody: { description, content: json(z.looseObject({})) } };
  }
  const fields = Object.entries<z.ZodType>(route.input ? (route.input as z.ZodObject).shape : {});
  const inPath = ([name]: [string, unknown]): boolean => route.path.split('/').includes(`:${name}`);
  const path = z.object(Object.fromEntries(fields.filter(inPath)));
  const rest = z.object(Object.fromEntries(fields.filter((field) => !inPath(field))));
  if (route.body === 'file') {
    const schema = { type: 'object' as const, properties: { file: FILE }, required: ['file'] };
    const requestBody = { required: true, content: { 'multipart/form-data': { schema } } };
    return { requestParams: { path, query: rest.omit({ file: true }) }, requestBody };
  }
  const header = route.access !== 'public' && 'q' in rest.shape && { header: search };
  if (sendsQuery(route)) return { requestParams: { path, query: rest, ...header } };
  if (fields.every(inPath)) return { requestParams: { path } };
  return { requestParams: { path }, requestBody: { required: !rest.safeParse({}).success, content: json(rest) } };
}

function operation(operationId: string, route: Route): ZodOpenApiOperationObject {
  const content = route.output === download ? { '*/*': { schema: FILE } } : route.output && json(route.output);
  return {
    operationId,
    summary: route.summary,
    description: audiences[route.access],
    tags: route.path.split('/').slice(1, 2),
    ...(route.access === 'public' && { security: [] }),
    ...(takesKey(route) && { parameters: [{ $ref: '#/components/parameters/idempotencyKey' }] }),
    ...(KNOWS_DEVICES.includes(operationId) && { parameters: [{ $ref: '#/components/parameters/deviceKey' }] }),
    ...request(route),
    responses: {
      [successStatus(route)]: { description: 'Success', content },
      default: { $ref: '#/components/responses/refusal' },
    },
  };
}

/** The records that routes answer with, alone or in pages, under the names that the contract exports. */
function records(): Record<string, z.ZodType> {
  const answers = new Set<unknown>();
  for (const { output } of Object.values<Route>(routes)) {
    if (output instanceof z.ZodObject) answers.add(output).add(output.shape.items?.element);
  }
  return Object.fromEntries(Object.entries(contract).filter(([, schema]) => answers.has(schema))) as never;
}

export function describeApi(): string {
  const paths: ZodOpenApiPathsObject = {};
  for (const [name, route] of Object.entries<Route>(routes)) {
    const path = route.path.replace(PARAMETER, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operation(name, route) };
  }
  const document = createDocument({
    openapi: '3.1.0',
    info: { title: 'Sesafar', version: project.version, description: 'Written by `npm run openapi`. See api.md.' },
    security: [{ accessToken: [] }],
    paths,
    components: {
      schemas: records(),
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      parameters: {
        idempotencyKey: { in: 'header', name: 'Idempotency-Key', schema: { type: 'string' } },
        deviceKey: { in: 'header', name: DEVICE_HEADER, schema: { type: 'string' } },
      },
      responses: { refusal: { description: refusalTable, content: json(refusal) } },
    },
  });
  return `${JSON.stringify(document, null, 1)}\n`;
}
