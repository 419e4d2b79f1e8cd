import {
  API_ROUTES,
  errorBodySchema,
  type AccessLevel,
  type RouteDefinition,
  type RouteName,
} from '@fairsies/contract';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { z } from 'zod';

import type { RouteHandlers } from './routeHandlers';

export type Authorizer = (
  token: string | undefined,
  access: Exclude<AccessLevel, 'public'>,
) => Promise<object>;

function buildSuccessResponse({ response, responseType }: RouteDefinition): object {
  if (response) return { 200: response };
  if (responseType) return { 200: { content: { [responseType]: { schema: z.file() } } } };
  return { 204: z.undefined() };
}

function buildSchema(route: RouteDefinition, operationId: string): FastifySchema {
  return {
    operationId,
    summary: route.summary,
    description: `Access level: ${route.access}.`,
    security: route.access === 'public' ? [] : [{ sessionToken: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.fileField && {
      consumes: ['multipart/form-data'],
      body: z.object({ [route.fileField]: z.file() }),
    }),
    response: { ...buildSuccessResponse(route), default: errorBodySchema },
  };
}

export function registerRoutes(
  server: FastifyInstance,
  handlers: RouteHandlers,
  authorize: Authorizer,
): void {
  server.decorateRequest('caller', null);
  for (const [name, route] of Object.entries<RouteDefinition>(API_ROUTES)) {
    const handleRequest = handlers[name as RouteName] as (input: object) => Promise<unknown>;
    server.route({
      method: route.method,
      url: route.path,
      schema: buildSchema(route, name),
      // A multipart body is a stream that its handler reads; its schema only documents it.
      ...(route.fileField && { validatorCompiler: () => () => true }),
      // Authorization precedes body parsing, so that a signed-out client cannot make the server buffer one.
      async onRequest(request) {
        if (route.access === 'public') return;
        const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
        request.setDecorator('caller', await authorize(token, route.access));
      },
      async handler(request, reply) {
        const { params, query, body } = request;
        const caller = request.getDecorator<object | null>('caller');
        const response = await handleRequest({ ...caller, params, query, body, request, reply });
        return reply.code(response === undefined ? 204 : 200).send(response);
      },
    });
  }
}
