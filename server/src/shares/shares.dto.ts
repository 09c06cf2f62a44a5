import { z } from 'zod';
import { emailSchema, idSchema, recordMetadataShape } from '../common/schemas.js';

const itemKeySchema = z.object({ itemType: z.enum(['project', 'note']), itemId: idSchema });
export type ItemKey = z.infer<typeof itemKeySchema>;

const shareRoleSchema = z.enum(['editor', 'viewer']);

export const invitationSchema = itemKeySchema.extend({ email: emailSchema, role: shareRoleSchema });
export type Invitation = z.infer<typeof invitationSchema>;

export const sharePatchSchema = z.object({ role: shareRoleSchema });
export type SharePatch = z.infer<typeof sharePatchSchema>;

export const shareSchema = invitationSchema
  .extend({
    ...recordMetadataShape,
    ownerName: z.string(),
    ownerEmail: z.string(),
    userId: idSchema
      .nullable()
      .describe('Null until the invitee accepts, whether or not the address has an account'),
    userName: z.string().nullable(),
  })
  .meta({ id: 'Share' });
export type Share = z.infer<typeof shareSchema>;
