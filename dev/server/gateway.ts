import { setTimeout } from 'node:timers/promises';

import { API_ROUTES } from '@fairsies/contract';
import fastifyHttpProxy from '@fastify/http-proxy';
import Fastify, { type FastifyInstance } from 'fastify';

import type { DemoCommunity } from './demo/demoCommunity';
import { registerPanelRoutes, type PanelOptions } from './panelRoutes';
import { registerWebAppRoutes } from './webAppRoutes';

/** Below the app's request timeout. */
const MAX_DECK_DELAY_MS = 8000;

/** Creates the one address of `npm run dev`: the panel, the app, and a proxy to the API. */
export async function createGateway({
  community,
  ...panelOptions
}: PanelOptions & { community: DemoCommunity }): Promise<FastifyInstance> {
  const gateway = Fastify({ forceCloseConnections: true });
  await registerWebAppRoutes(gateway, {
    getExportDirectory: () => panelOptions.build.directory,
    getApiUrl: (request) => `http://${request.host}`,
  });
  await gateway.register(registerPanelRoutes, panelOptions);
  await gateway.register(fastifyHttpProxy, {
    upstream: panelOptions.server.url,
    routes: ['/*'],
    websocket: true,
    // A new member's first deck would otherwise be read before the demo items around them exist.
    async preHandler(request) {
      if (request.method !== 'GET' || request.url.split('?')[0] !== API_ROUTES.getDeck.path) return;
      await Promise.race([
        community.synchronize(),
        setTimeout(MAX_DECK_DELAY_MS, undefined, { ref: false }),
      ]);
    },
  });
  return gateway;
}
