import * as contracts from '@audit/contracts';

import { ROUTES, type Route } from './routes.ts';

const {
  AnswerPayload,
  AuditCommand,
  ErrorReply,
  FindingPayload,
  InspectionPayload,
  TaxonomyPayload,
} = contracts;
const PAYLOADS = [AnswerPayload, FindingPayload, InspectionPayload, TaxonomyPayload, AuditCommand];

const NAMES = new Map<unknown, string>(
  Object.entries(contracts).flatMap(([name, value]) =>
    'properties' in Object(value) ? [[value, name]] : [],
  ),
);

/** A copy in which each named schema is a reference, and is added to `schemas`. */
function referring(
  value: unknown,
  schemas: Record<string, unknown>,
  isDefinition = false,
): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map((element) => referring(element, schemas));
  const name = NAMES.get(value);
  if (name && !isDefinition) {
    schemas[name] ??= referring(value, schemas, true);
    return { $ref: `#/components/schemas/${name}` };
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, referring(field, schemas)]),
  );
}

function content(schema: Route['body']): object {
  return schema === 'jpeg' ? { 'image/jpeg': {} } : { 'application/json': { schema } };
}

function operation(route: Route): object {
  const { properties = {}, required = [] } = (route.query ?? {}) as {
    properties?: object;
    required?: string[];
  };
  const query = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
  const path = route.url.includes(':id')
    ? [{ name: 'id', in: 'path', required: true, schema: contracts.Id }]
    : [];
  return {
    summary: route.summary,
    security: 'open' in route ? [] : [{ session: [] }],
    parameters: [...path, ...query],
    requestBody: route.body && { content: content(route.body) },
    responses: {
      [route.reply ? 200 : 204]: {
        description: 'Done.',
        content: route.reply && content(route.reply),
      },
      default: { description: 'Refused.', content: content(ErrorReply) },
    },
  };
}

export function openApiDocument(): unknown {
  const schemas: Record<string, unknown> = {};
  const paths = ROUTES.map((route) => [
    route.url.replace(':id', '{id}'),
    { [route.method.toLowerCase()]: operation(route) },
  ]);
  referring(PAYLOADS, schemas);
  return {
    openapi: '3.1.0',
    info: { title: 'audit-server', version: '1' },
    paths: referring(Object.fromEntries(paths), schemas),
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } }, schemas },
  };
}
