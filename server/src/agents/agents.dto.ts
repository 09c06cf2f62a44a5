// SCAFFOLD
import { z } from 'zod';
import { instantSchema, recordMetadataShape } from '../common/schemas.js';
export const agentFieldsSchema = z.object({ deletedAt: instantSchema.nullable() });
export type AgentFields = z.infer<typeof agentFieldsSchema>;
export const agentSchema = agentFieldsSchema.extend(recordMetadataShape).meta({ id: 'Agent' });
export type Agent = z.infer<typeof agentSchema>;
