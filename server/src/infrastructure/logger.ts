import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

import { unwrapQueryError } from './database/database';

// An allowlist: other properties of database and SMTP errors hold row values and addresses.
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, code, message, stack, cause } = unwrapQueryError(error);
  return {
    type: name,
    code,
    message,
    stack,
    cause: cause === undefined ? undefined : serializeError(cause),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: {
        err: serializeError,
        // The route pattern stands for the URL, which can hold a photo key or a city name.
        req: (request: FastifyRequest) => ({
          method: request.method,
          route: request.routeOptions.url,
        }),
      },
    },
    destination,
  );
}
