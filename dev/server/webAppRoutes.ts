import { readFile } from 'node:fs/promises';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

export const WEB_APP_PATH = '/app';

interface WebAppOptions {
  /** Returns undefined until the first export has finished. */
  getExportDirectory(): string | undefined;
  getApiUrl(request: FastifyRequest): string;
}

/** Serves a web export at `WEB_APP_PATH`, with the API's address in its page. */
export async function registerWebAppRoutes(
  app: FastifyInstance,
  options: WebAppOptions,
): Promise<void> {
  await app.register(fastifyStatic, { serve: false });

  app.get(WEB_APP_PATH, async (request, reply) => {
    const exportDirectory = options.getExportDirectory();
    if (!exportDirectory) return reply.code(503).header('refresh', '2').send('Building the app…');
    const html = await readFile(path.join(exportDirectory, 'index.html'), 'utf8');
    const metaTag = `<meta name="api-url" content="${encodeURI(options.getApiUrl(request))}">`;
    return reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-store')
      .send(html.replace('</head>', () => `${metaTag}</head>`));
  });

  for (const directoryName of ['_expo', 'assets']) {
    app.get<{ Params: { '*': string } }>(`/${directoryName}/*`, (request, reply) => {
      const exportDirectory = options.getExportDirectory();
      if (!exportDirectory) return reply.callNotFound();
      return reply.sendFile(request.params['*'], path.join(exportDirectory, directoryName), {
        maxAge: '1y',
        immutable: true,
      });
    });
  }
}
