import { z } from 'zod';
import {
  instantSchema,
  longTextSchema,
  patchMetadataShape,
  recordMetadataShape,
  titleSchema,
} from '../common/schemas.js';

export const agentFieldsSchema = z.object({
  name: titleSchema,
  instructions: longTextSchema,
  deletedAt: instantSchema.nullable(),
});
export type AgentFields = z.infer<typeof agentFieldsSchema>;

export const agentPatchSchema = agentFieldsSchema.partial().extend(patchMetadataShape);
export type AgentPatch = z.infer<typeof agentPatchSchema>;

export const agentSchema = agentFieldsSchema.extend(recordMetadataShape).meta({ id: 'Agent' });
export type Agent = z.infer<typeof agentSchema>;
