import type { Database } from '../../infrastructure/database/database';
import type { MatchRow, MemberRow } from '../../infrastructure/database/schema';
import { lockMembers } from '../members/memberRepository';

export interface MatchEvent {
  name: 'match:new' | 'match:updated' | 'match:closed';
  match: MatchRow;
}

/** The transaction must restart and lock `memberIds` in order. */
export class LockConflictError extends Error {
  readonly memberIds: string[];

  constructor(memberIds: string[]) {
    super(`Could not lock ${memberIds.length} members without waiting`);
    this.memberIds = memberIds;
  }
}

/** The state of one attempt of a matching transaction. */
export class MatchingScope {
  readonly transaction: Database;
  /** Each locked member's row at the time of locking. */
  readonly lockedMembers: Map<string, MemberRow>;
  /** Items to match before the commit. An earlier group chooses first. */
  readonly itemGroups: string[][] = [];
  /** Events to emit after the commit. */
  readonly events: MatchEvent[] = [];

  constructor(transaction: Database, lockedMembers: MemberRow[]) {
    this.transaction = transaction;
    this.lockedMembers = new Map(lockedMembers.map((member) => [member.id, member]));
  }

  requestMatching(itemIds: string[]): void {
    this.itemGroups.push(itemIds);
  }

  addEvents(name: MatchEvent['name'], matches: MatchRow[]): void {
    this.events.push(...matches.map((match) => ({ name, match })));
  }

  /**
   * Repeats `readRows` until every member that its rows involve was locked before the read.
   * These locks are out of id order, so waiting for one could deadlock; a conflict restarts instead.
   */
  async readLocked<Row>(
    readRows: () => Promise<Row[]>,
    getMemberIds: (row: Row) => string[],
  ): Promise<Row[]> {
    for (;;) {
      const rows = await readRows();
      const missingIds = [...new Set(rows.flatMap(getMemberIds))].filter(
        (id) => !this.lockedMembers.has(id),
      );
      if (missingIds.length === 0) return rows;

      const members = await lockMembers(this.transaction, missingIds, { skipLocked: true });
      if (members.length < missingIds.length)
        throw new LockConflictError([...this.lockedMembers.keys(), ...missingIds]);
      for (const member of members) this.lockedMembers.set(member.id, member);
    }
  }
}
