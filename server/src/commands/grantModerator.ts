import { parseArgs } from 'node:util';

import { emailSchema } from '@fairsies/contract';

import { ConfigurationError, loadDatabaseUrl } from '../config';
import { createDatabase } from '../infrastructure/database/database';
import { migrateDatabase } from '../infrastructure/database/migrate';
import { createPool } from '../infrastructure/database/pool';
import { createLogger } from '../infrastructure/logger';
import { runEntryPoint } from '../infrastructure/runEntryPoint';
import { grantModerator } from '../modules/moderation/moderationRepository';

await runEntryPoint(async () => {
  const { values, positionals } = parseArgs({
    options: { revoke: { type: 'boolean' } },
    allowPositionals: true,
  });
  const email = emailSchema.safeParse(positionals[0]).data;
  if (!email) throw new ConfigurationError('Usage: npm run grant-moderator -- EMAIL [--revoke]');

  const pool = createPool(loadDatabaseUrl(process.env), 2, createLogger('warn'));
  await migrateDatabase(pool);
  const isUpdated = await grantModerator(createDatabase(pool), email, !values.revoke);
  await pool.end();
  if (!isUpdated)
    throw new ConfigurationError(
      `No member has the address ${email}. They must sign in once first.`,
    );
  console.log(`${email} is ${values.revoke ? 'no longer' : 'now'} a moderator.`);
});
