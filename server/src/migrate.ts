import { runEntryPoint } from './common/run-entry-point.js';
import { runMigrations } from './database/run-migrations.js';

await runEntryPoint(async config => {
  const migrationNames = await runMigrations(config.DATABASE_URL);
  console.log(`Applied migrations: ${migrationNames.join(', ') || 'none'}`);
});
