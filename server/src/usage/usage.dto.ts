import { z } from 'zod';
import { idSchema, instantSchema } from '../common/schemas.js';
import { TIERS } from '../domain/tiers.js';

const amountsShape = { aiRequests: z.int(), transcriptionMinutes: z.int(), storageMb: z.int() };

export const usageSchema = z
  .object({
    /** The user's id. */
    id: idSchema,
    tier: z.enum(TIERS),
    month: z.string(),
    resetsAt: instantSchema,
    ...amountsShape,
    limits: z.object(amountsShape),
  })
  .meta({ id: 'Usage' });
export type Usage = z.infer<typeof usageSchema>;
