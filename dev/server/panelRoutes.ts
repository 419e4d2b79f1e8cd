import path from 'node:path';

import type { ModelSuggester } from '@fairsies/server/modules/suggestions/modelSuggester';
import { build as bundleScript } from 'esbuild';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import {
  SUGGESTER_NAMES,
  TEST_LOGIN_NAMES,
  type PanelState,
  type SuggesterName,
} from '../panel/protocol';
import { DEMO_EMAIL_SUFFIX } from './demo/demoAccounts';
import type { DemoServer } from './demo/demoCommunity';
import { signInTestLogin } from './demo/testLogins';
import { DEV_DIRECTORY, REPOSITORY_DIRECTORY } from './directories';
import { failingSuggester, fixedSuggester } from './fixedSuggester';
import { describeModelStatus } from './modelStatus';
import type { SwitchableSuggester } from './switchableSuggester';
import { WEB_APP_PATH } from './webAppRoutes';
import type { WebBuild } from './webBuilder';

const PANEL_DIRECTORY = path.join(DEV_DIRECTORY, 'panel');
const VISIBLE_CODE_COUNT = 3;

export interface PanelOptions {
  server: DemoServer;
  build: Readonly<WebBuild>;
  modelSuggester: Pick<ModelSuggester, 'recognizeItem' | 'getStatus'>;
  suggester: SwitchableSuggester;
}

/** Checking the host name too keeps out a web page whose domain resolves to this computer. */
function isLocalRequest({ ip, hostname }: FastifyRequest): boolean {
  return (
    ['127.0.0.1', '::1'].includes(ip) && ['localhost', '127.0.0.1', '[::1]'].includes(hostname)
  );
}

/** A plugin that serves the panel. It shows codes and test logins, so it answers this computer only. */
export async function registerPanelRoutes(
  app: FastifyInstance,
  { server, build, modelSuggester, suggester }: PanelOptions,
): Promise<void> {
  const suggesters = { model: modelSuggester, fixed: fixedSuggester, error: failingSuggester };
  let suggesterName: SuggesterName = 'model';

  app.addHook('onRequest', async (request, reply) => {
    if (!isLocalRequest(request)) await reply.redirect(WEB_APP_PATH, 303);
  });

  app.get('/', (_request, reply) => reply.sendFile('index.html', PANEL_DIRECTORY));
  app.get('/panel/panel.css', (_request, reply) => reply.sendFile('panel.css', PANEL_DIRECTORY));
  app.get('/panel/logo.png', (_request, reply) =>
    reply.sendFile('logo.png', path.join(REPOSITORY_DIRECTORY, 'app/assets')),
  );
  app.get('/panel/panel.js', async (_request, reply) => {
    const { outputFiles } = await bundleScript({
      entryPoints: [path.join(PANEL_DIRECTORY, 'panel.ts')],
      bundle: true,
      write: false,
    });
    return reply.type('text/javascript').send(outputFiles[0]?.text);
  });

  app.get('/panel/state', (): PanelState => {
    const modelStatus = modelSuggester.getStatus();
    return {
      build: {
        id: build.directory && path.basename(build.directory),
        isRunning: build.isRunning,
        error: build.error,
      },
      suggester: suggesterName,
      model: { ...modelStatus, description: describeModelStatus(modelStatus) },
      codes: server.inbox.messages
        .filter((message) => message.code && !message.to.endsWith(DEMO_EMAIL_SUFFIX))
        .slice(-VISIBLE_CODE_COUNT)
        .map(({ to, code }) => ({ to, code }))
        .reverse(),
    };
  });

  app.post('/panel/suggester', (request) => {
    suggesterName = z.object({ name: z.enum(SUGGESTER_NAMES) }).parse(request.body).name;
    suggester.setSuggester(suggesters[suggesterName]);
    return {};
  });

  app.post('/panel/sessions', async (request) => {
    const { name } = z.object({ name: z.enum(TEST_LOGIN_NAMES) }).parse(request.body);
    const { id, token } = await signInTestLogin(server, name);
    return { id, token };
  });
}
