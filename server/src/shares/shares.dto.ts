import { z } from 'zod';
import { idSchema, recordMetadataShape } from '../common/schemas.js';

export const shareSchema = z
  .object({
    ...recordMetadataShape,
    itemType: z.enum(['project', 'note']),
    itemId: idSchema,
    email: z.string(),
    /** Null until `email` signs in. */
    userId: idSchema.nullable(),
    role: z.enum(['editor', 'viewer']),
  })
  .meta({ id: 'Share' });
export type Share = z.infer<typeof shareSchema>;
