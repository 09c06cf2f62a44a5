import { runAdminCommand } from '../src/admin/run-admin-command.js';
import { exitWithError } from '../src/common/run-entry-point.js';
import { parseConfig } from '../src/config/config.js';
import { DEFAULT_SETTINGS } from './default-settings.js';
import { startFakes } from './fakes.js';

// The operator's commands against the development database and the fakes.
async function main(): Promise<void> {
  const fakes = await startFakes(process.env);
  const config = parseConfig({ ...DEFAULT_SETTINGS, ...fakes.settings, ...process.env });
  await runAdminCommand(config, process.argv.slice(2));
  await fakes.stop();
}

main().catch(exitWithError);
