import { randomUUID } from 'node:crypto';

import { ApiError } from '@fairsies/contract';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';

import type { ServerConfig } from '../../config';
import { MAX_JSON_BYTES, reportError } from '../errorResponse';
import { parseInput } from '../parseInput';
import { registerConnectionDrain } from './connectionDrain';

function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = reportError(error, request.log);
  void reply.code(statusCode).send({ code, message });
}

/** Creates the HTTP server with its plugins and error handling, and without routes. */
export async function createHttpServer(
  config: ServerConfig,
  logger: FastifyBaseLogger,
): Promise<FastifyInstance> {
  const server = Fastify({
    loggerInstance: logger,
    genReqId: () => randomUUID(),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: 120_000,
    // A request on an open connection is served during shutdown; the response closes the connection.
    return503OnClosing: false,
    frameworkErrors: sendError,
  });

  server.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    try {
      return { value: parseInput(schema, input) };
    } catch (error) {
      return { error: error as Error };
    }
  });
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(() => {
    throw new ApiError('NOT_FOUND', "That address doesn't exist");
  });

  // Many HTTP clients send a JSON content type with an empty body, which Fastify's parser refuses.
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parseJson(request, body, done)),
  );

  server.addHook('onRequest', async (request, reply) => {
    void reply.headers({ 'x-request-id': request.id, 'cache-control': 'no-store' });
  });

  registerConnectionDrain(server);

  await server.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
  await server.register(cors, {
    origin: config.webOrigins,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 7200,
  });
  await server.register(multipart);
  await server.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Fairsies API', version: '1.0.0' },
      servers: [{ url: config.publicUrl }],
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    },
  });
  return server;
}
