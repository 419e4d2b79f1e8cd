import type { ServerContext } from '../../context';
import type { RouteHandlers } from '../../infrastructure/http/routeHandlers';
import {
  dismissReport,
  hideReportedItem,
  listReports,
  reinstateMember,
  restoreReportedItem,
  suspendMember,
} from './moderationService';

export function createModerationRoutes(
  context: ServerContext,
): RouteHandlers<
  'listReports' | 'dismissReport' | 'hideItem' | 'restoreItem' | 'suspendMember' | 'reinstateMember'
> {
  return {
    listReports: ({ query }) => listReports(context, query),
    dismissReport: ({ params }) => dismissReport(context, params.id),
    hideItem: ({ params }) => hideReportedItem(context, params.id),
    restoreItem: ({ params }) => restoreReportedItem(context, params.id),
    suspendMember: ({ member, params }) => suspendMember(context, member.id, params.id),
    reinstateMember: ({ params }) => reinstateMember(context, params.id),
  };
}
