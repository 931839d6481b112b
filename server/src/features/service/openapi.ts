import { endpoints } from '@expat/contract/api';
import { type Endpoint, hasJsonBody, noContent, type OutputOf } from '@expat/contract/core/endpoint';
import { errorReply } from '@expat/contract/core/errors';
import type { service } from '@expat/contract/service';
import { z } from 'zod';

const binary = { 'application/octet-stream': {} };

function schemaOf(schema: z.core.$ZodType, io: 'input' | 'output'): object {
  return { ...z.toJSONSchema(schema, { io, unrepresentable: 'any' }), $schema: undefined };
}

function json(schema: z.ZodType, io: 'input' | 'output'): object {
  return { 'application/json': { schema: schemaOf(schema, io) } };
}

function describeInput(endpoint: Endpoint): object {
  const fields = Object.entries<z.core.$ZodType>(endpoint.input.shape);
  const isInPath = (name: string): boolean => endpoint.path.split('/').includes(`:${name}`);
  const isInBody = (name: string): boolean => hasJsonBody(endpoint) && !isInPath(name);

  const parameters = fields
    .filter(([name]) => !isInBody(name))
    .map(([name, field]) => ({
      name,
      in: isInPath(name) ? 'path' : 'query',
      required: !z.safeParse(field, undefined).success,
      explode: false,
      schema: schemaOf(field, 'input'),
    }));
  if (endpoint.body) return { parameters, requestBody: { content: binary } };
  if (!hasJsonBody(endpoint)) return { parameters };

  const body = z.object(Object.fromEntries(fields.filter(([name]) => isInBody(name))));
  return { parameters, requestBody: { content: json(body, 'input') } };
}

function describeSuccess({ sendsFile, output }: Endpoint): object {
  if (sendsFile) return { 200: { description: 'The file', content: binary } };
  if (output === noContent) return { 204: { description: 'Done' } };
  return { 200: { description: 'Success', content: json(output, 'output') } };
}

export function describeApi(): OutputOf<typeof service.openApi> {
  const paths: Record<string, Record<string, object>> = {};
  for (const { feature, name, endpoint } of endpoints) {
    (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {})[endpoint.method.toLowerCase()] = {
      operationId: name,
      tags: [feature],
      summary: endpoint.summary,
      description: `Access: ${endpoint.access}.`,
      security: endpoint.access === 'public' ? [] : [{ token: [] }],
      ...describeInput(endpoint),
      responses: { ...describeSuccess(endpoint), default: { $ref: '#/components/responses/refusal' } },
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Expat Social', version: '1' },
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: {
        refusal: { description: 'A refusal, named by its code', content: json(errorReply, 'output') },
      },
    },
  };
}
