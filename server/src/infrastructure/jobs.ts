import { sql } from 'drizzle-orm';
import { Logger as WorkerLogger, run, type Runner, type Task } from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';

import { unwrapQueryError, type Database } from './database/database';
import type { PushTarget } from './pushGateway';

export interface JobPayloads {
  deletePhotoFiles: { photoKeys: string[] };
  eraseMember: { memberId: string };
  registerPushTarget: PushTarget;
  unregisterPushTarget: PushTarget;
  /** `sequence` names a message; without it the notification announces the match. */
  sendPush: { deviceId: string; matchId: string; sequence?: number };
  deleteExpiredRows: object;
  deleteUnusedUploads: object;
  markIdleMembers: object;
}

export type JobName = keyof JobPayloads;
export type JobHandlers = { [Name in JobName]: (payload: JobPayloads[Name]) => Promise<void> };

const CRONTAB = [
  '*/10 * * * * deleteExpiredRows',
  '5 * * * * deleteUnusedUploads',
  '35 * * * * markIdleMembers',
].join('\n');

/** Adds a job. Inside a transaction, the job exists only if the transaction commits. */
export async function enqueueJob<Name extends JobName>(
  database: Database,
  name: Name,
  payload: JobPayloads[Name],
  maxAttempts = 25,
): Promise<void> {
  await database.execute(
    sql`select from graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json, max_attempts => ${maxAttempts}::int)`,
  );
}

export function startJobRunner(
  pool: pg.Pool,
  handlers: JobHandlers,
  logger: Logger,
): Promise<Runner> {
  const tasks = Object.entries(handlers).map(([name, handler]): [string, Task] => [
    name,
    // The runner logs and stores the error's message, which must not list query parameters.
    (payload) =>
      handler(payload as never).catch((error) => Promise.reject(unwrapQueryError(error))),
  ]);
  return run({
    pgPool: pool,
    taskList: Object.fromEntries(tasks),
    crontab: CRONTAB,
    concurrency: 2,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, message) => {
      logger[level === 'error' || level === 'warning' ? 'warn' : 'debug'](message);
    }),
  });
}
