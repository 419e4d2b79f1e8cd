import type { ServerContext } from '../../context';
import type { RouteHandlers } from '../../infrastructure/http/routeHandlers';
import { pingDatabase } from './systemRepository';

export function createSystemRoutes({
  config,
  database,
}: ServerContext): RouteHandlers<
  'getHealth' | 'getOpenApiDocument' | 'getAppleAssociation' | 'getAndroidAssociation'
> {
  const androidStatement = {
    relation: [
      'delegate_permission/common.handle_all_urls',
      'delegate_permission/common.get_login_creds',
    ],
    target: {
      namespace: 'android_app',
      package_name: config.androidPackageName,
      sha256_cert_fingerprints: config.androidFingerprints,
    },
  };
  return {
    async getHealth() {
      await pingDatabase(database);
      return { status: 'ok' };
    },
    getOpenApiDocument: async ({ request }) => ({ ...request.server.swagger() }),
    getAppleAssociation: async () => ({ webcredentials: { apps: config.iosAppIds } }),
    getAndroidAssociation: async () => (config.androidPackageName ? [androidStatement] : []),
  };
}
