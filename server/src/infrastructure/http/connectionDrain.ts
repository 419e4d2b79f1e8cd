import type { FastifyInstance } from 'fastify';

/**
 * Makes `server.close()` end every connection once no request is in progress. By itself, Node waits
 * for connections that have sent no request yet and for those that become idle after the call.
 */
export function registerConnectionDrain(server: FastifyInstance): void {
  let activeRequestCount = 0;
  let isClosing = false;
  function closeConnectionsIfDrained(): void {
    if (isClosing && activeRequestCount === 0) server.server.closeAllConnections();
  }

  server.server.prependListener('request', (_request, response) => {
    activeRequestCount += 1;
    response.once('close', () => {
      activeRequestCount -= 1;
      closeConnectionsIfDrained();
    });
  });
  server.addHook('preClose', async () => {
    isClosing = true;
    closeConnectionsIfDrained();
  });
}
