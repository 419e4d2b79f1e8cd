import type { ServerContext } from '../../context';
import type { RouteHandlers } from '../../infrastructure/http/routeHandlers';
import { blockMember, createReport, listBlocks, unblockMember } from './safetyService';

export function createSafetyRoutes(
  context: ServerContext,
): RouteHandlers<'createBlock' | 'listBlocks' | 'deleteBlock' | 'createReport'> {
  return {
    createBlock: ({ member, body }) => blockMember(context, member.id, body.blockedId),
    listBlocks: async ({ member }) => ({ blocks: await listBlocks(context, member.id) }),
    deleteBlock: ({ member, params }) => unblockMember(context, member.id, params.blockedId),
    createReport: ({ member, body }) => createReport(context, member.id, body),
  };
}
