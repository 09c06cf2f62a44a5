import { TZDate } from '@date-fns/tz';
import type {
  McpServer,
  StandardSchemaWithJSON,
  ToolAnnotations,
} from '@modelcontextprotocol/server';
import { formatISO } from 'date-fns/formatISO';
import { z } from 'zod';
import type { User } from '../account/account.dto.js';
import { buildErrorResult } from './build-error-result.js';

const ANNOTATIONS_BY_EFFECT = {
  read: { readOnlyHint: true, destructiveHint: false, idempotentHint: true },
  create: { readOnlyHint: false, destructiveHint: false, idempotentHint: false },
  update: { readOnlyHint: false, destructiveHint: true, idempotentHint: true },
} satisfies Record<string, ToolAnnotations>;

/** Part of every result, because a client keeps the server's instructions for longer than a day. */
const clockShape = {
  now: z.string().describe("The user's local date and time"),
  tz: z.string().describe("The user's IANA time zone"),
};

interface ToolDefinition<Input extends z.ZodObject, Output extends z.ZodObject> {
  name: string;
  title: string;
  description: string;
  effect: keyof typeof ANNOTATIONS_BY_EFFECT;
  inputSchema: Input;
  outputSchema: Output;
}

export interface McpTool {
  registerTool: (server: McpServer, user: User) => void;
}

/** Fields of `handleCall`'s result that are not in `outputSchema` are dropped. */
export function defineTool<Input extends z.ZodObject, Output extends z.ZodObject>(
  { name, title, description, effect, inputSchema, outputSchema }: ToolDefinition<Input, Output>,
  handleCall: (user: User, input: z.output<Input>) => Promise<z.input<Output>>,
): McpTool {
  const toolConfig = {
    title,
    description,
    inputSchema: toToolSchema(inputSchema, 'input'),
    outputSchema: toToolSchema(outputSchema.extend(clockShape), 'output'),
    annotations: { ...ANNOTATIONS_BY_EFFECT[effect], openWorldHint: false },
  };
  return {
    registerTool: (server, user) =>
      server.registerTool(name, toolConfig, async (input: z.output<Input>) => {
        try {
          const structuredContent = {
            ...outputSchema.parse(await handleCall(user, input)),
            now: formatISO(TZDate.tz(user.tz)),
            tz: user.tz,
          };
          return {
            structuredContent,
            content: [{ type: 'text', text: JSON.stringify(structuredContent) }],
          };
        } catch (error) {
          return buildErrorResult(error);
        }
      }),
  };
}

/**
 * Validates with `schema` and advertises it without `$schema`, which some clients reject, and
 * without the long patterns that only restate a `format`.
 */
function toToolSchema<Schema extends z.ZodObject>(
  schema: Schema,
  io: 'input' | 'output',
): StandardSchemaWithJSON<z.input<Schema>, z.output<Schema>> {
  const { $schema: _dialect, ...jsonSchema } = z.toJSONSchema(schema, {
    io,
    override: ({ jsonSchema: subschema }) => {
      if (subschema.format) {
        delete subschema.pattern;
      }
    },
  });
  return {
    '~standard': {
      ...schema['~standard'],
      jsonSchema: { input: () => jsonSchema, output: () => jsonSchema },
    },
  };
}
