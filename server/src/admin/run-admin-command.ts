import { createApplicationContext } from '../bootstrap.js';
import { type Config, ConfigError } from '../config/config.js';
import { checkAiCommand } from './check-ai.command.js';
import { deleteAccountCommand } from './delete-account.command.js';
import { createCodeCommand, setTierCommand } from './subscription.commands.js';

const COMMANDS = [createCodeCommand, setTierCommand, deleteAccountCommand, checkAiCommand];

export async function runAdminCommand(
  config: Config,
  [commandName, ...args]: string[],
): Promise<void> {
  const command = COMMANDS.find(({ name }) => name === commandName);
  if (!command) {
    const lines = COMMANDS.map(({ name, usage }) => `  ${name} ${usage}`);
    throw new ConfigError(`Usage: npm run admin -- <command>\n${lines.join('\n')}`);
  }
  const app = await createApplicationContext(config);
  try {
    await command.run(app, args);
  } finally {
    await app.close();
  }
}
