import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../common/schemas.js';
import { MAX_NAME_LENGTH } from '../domain/limits.js';

export const mcpTokenFieldsSchema = z.object({
  label: createTextSchema(MAX_NAME_LENGTH).trim().min(1),
});
export type McpTokenFields = z.infer<typeof mcpTokenFieldsSchema>;

const mcpTokenSchema = mcpTokenFieldsSchema
  .extend({ id: idSchema, createdAt: instantSchema, lastUsedAt: instantSchema.nullable() })
  .meta({ id: 'McpToken' });
export type McpToken = z.infer<typeof mcpTokenSchema>;

export const mcpTokenListSchema = z.object({ items: z.array(mcpTokenSchema) });
export type McpTokenList = z.infer<typeof mcpTokenListSchema>;

export const mcpCredentialsSchema = z
  .object({
    id: idSchema,
    token: z.string().describe('The secret. No other response contains it'),
    url: z.string().describe('The MCP endpoint'),
  })
  .meta({ id: 'McpCredentials' });
export type McpCredentials = z.infer<typeof mcpCredentialsSchema>;
