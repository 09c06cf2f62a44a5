import { type Config, ConfigError, parseConfig } from '../config/config.js';

export async function runEntryPoint(start: (config: Config) => Promise<void>): Promise<void> {
  try {
    await start(parseConfig(process.env));
  } catch (error) {
    exitWithError(error);
  }
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
