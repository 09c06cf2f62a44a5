// SCAFFOLD
import { z } from 'zod';
import { instantSchema, recordMetadataShape } from '../common/schemas.js';
export const agentRunFieldsSchema = z.object({ deletedAt: instantSchema.nullable() });
export type AgentRunFields = z.infer<typeof agentRunFieldsSchema>;
export const agentRunSchema = agentRunFieldsSchema
  .extend(recordMetadataShape)
  .meta({ id: 'AgentRun' });
export type AgentRun = z.infer<typeof agentRunSchema>;
