import type { ServerContext } from '../../context';
import type { RouteHandlers } from '../../infrastructure/http/routeHandlers';
import {
  cancelMatch,
  getMatch,
  getMatchSummary,
  listMatches,
  markMatchSeen,
  markMatchSwapped,
} from './matchService';

export function createMatchRoutes(
  context: ServerContext,
): RouteHandlers<
  | 'listMatches'
  | 'getMatchSummary'
  | 'getMatch'
  | 'markMatchSeen'
  | 'markMatchSwapped'
  | 'cancelMatch'
> {
  return {
    listMatches: ({ member, query }) => listMatches(context, member.id, query.cursor),
    getMatchSummary: ({ member }) => getMatchSummary(context, member.id),
    getMatch: ({ member, params }) => getMatch(context, member.id, params.id),
    markMatchSeen: ({ member, params }) => markMatchSeen(context, member.id, params.id),
    markMatchSwapped: ({ member, params }) => markMatchSwapped(context, member.id, params.id),
    cancelMatch: ({ member, params }) => cancelMatch(context, member.id, params.id),
  };
}
