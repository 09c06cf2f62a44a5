import { runAdminCommand } from './admin/run-admin-command.js';
import { runEntryPoint } from './common/run-entry-point.js';

await runEntryPoint(config => runAdminCommand(config, process.argv.slice(2)));
