import { parseArgs } from 'node:util';
import type { INestApplicationContext } from '@nestjs/common';
import type { z } from 'zod';
import { ConfigError } from '../config/config.js';

export interface AdminCommand {
  name: string;
  usage: string;
  run: (app: INestApplicationContext, args: string[]) => Promise<void>;
}

/** Reads one `--name value` option for each key of `schema`. */
export function parseOptions<Schema extends z.ZodObject>(
  schema: Schema,
  args: string[],
): z.output<Schema> {
  const { data, error } = schema.safeParse(readOptionValues(Object.keys(schema.shape), args));
  if (error) {
    throw new ConfigError(
      error.issues.map(issue => `--${issue.path.join('.')}: ${issue.message}`).join('\n'),
    );
  }
  return data;
}

function readOptionValues(names: string[], args: string[]): object {
  const options = Object.fromEntries(names.map(name => [name, { type: 'string' } as const]));
  try {
    return parseArgs({ args, options }).values;
  } catch (error) {
    throw new ConfigError((error as Error).message);
  }
}
