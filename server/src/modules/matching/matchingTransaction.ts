import type { ServerContext } from '../../context';
import { runTransaction, unwrapQueryError } from '../../infrastructure/database/database';
import { lockMembers } from '../members/memberRepository';
import { formMatches } from './matchFormation';
import { LockConflictError, MatchingScope, type MatchEvent } from './matchingScope';
import { getMemberIds } from './matchSides';
import { loadMatchViewFactory } from './matchViews';

const DEADLOCK_SQLSTATE = '40P01';

async function emitMatchEvents(context: ServerContext, events: MatchEvent[]): Promise<void> {
  const toView = await loadMatchViewFactory(
    context,
    events.map(({ match }) => match),
  );
  for (const { name, match } of events) {
    for (const memberId of getMemberIds(match))
      context.realtime.emitToMember(memberId, name, toView(match, memberId));
  }
}

/**
 * Runs `action` with `memberIds` locked, forms the matches that it made possible, commits, and emits
 * the events. Every change that can open or close a match runs here. `action` can run more than once.
 */
export async function runMatchingTransaction<Result>(
  context: ServerContext,
  memberIds: readonly string[],
  action: (scope: MatchingScope) => Promise<Result>,
): Promise<{ result: Result; events: MatchEvent[] }> {
  try {
    const outcome = await runTransaction(context.database, async (transaction) => {
      const scope = new MatchingScope(transaction, await lockMembers(transaction, memberIds));
      const result = await action(scope);
      await formMatches(context, scope);
      return { result, events: scope.events };
    });
    // The change is committed: a failure to announce it must not fail the request.
    await emitMatchEvents(context, outcome.events).catch((err: unknown) =>
      context.logger.warn({ err }, 'Match events were not emitted'),
    );
    return outcome;
  } catch (error) {
    // Each conflict enlarges the set of members, so the recursion ends.
    if (error instanceof LockConflictError)
      return runMatchingTransaction(context, error.memberIds, action);
    // The erasure job deletes a member's swipes without locking each item's owner.
    if (unwrapQueryError(error).code === DEADLOCK_SQLSTATE)
      return runMatchingTransaction(context, memberIds, action);
    throw error;
  }
}
