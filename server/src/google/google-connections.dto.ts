import { z } from 'zod';
import { idSchema, instantSchema } from '../common/schemas.js';

export const connectRequestSchema = z.object({ serverAuthCode: z.string().min(1).max(2048) });
export type ConnectRequest = z.infer<typeof connectRequestSchema>;

export const googleConnectionSchema = z
  .object({
    id: idSchema.describe('The id of the user'),
    email: z.string(),
    status: z.enum(['connected', 'reconnect_required']),
    lastSyncedAt: instantSchema.nullable(),
    updatedAt: instantSchema,
  })
  .meta({ id: 'GoogleConnection' });
export type GoogleConnection = z.infer<typeof googleConnectionSchema>;
