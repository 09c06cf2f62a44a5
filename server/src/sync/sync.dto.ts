import { z } from 'zod';
import { userFieldsSchema, userSchema } from '../account/account.dto.js';
import { agentRunSchema } from '../agents/agent-runs.dto.js';
import { agentFieldsSchema, agentSchema } from '../agents/agents.dto.js';
import { bookingLinkFieldsSchema, bookingLinkSchema } from '../booking/booking-links.dto.js';
import { bookingSchema } from '../booking/bookings.dto.js';
import { captureFieldsSchema, captureSchema } from '../captures/captures.dto.js';
import { problemSchema } from '../common/problem.filter.js';
import { idSchema, instantSchema } from '../common/schemas.js';
import { dailyPlanFieldsSchema, dailyPlanSchema } from '../daily-plans/daily-plans.dto.js';
import { ENTITY_TYPES, type EntityType } from '../domain/entity-types.js';
import { MAX_MUTATIONS_PER_PUSH } from '../domain/limits.js';
import { eventFieldsSchema, eventSchema } from '../events/events.dto.js';
import { googleConnectionSchema } from '../google/google-connections.dto.js';
import { itemLinkFieldsSchema, itemLinkSchema } from '../knowledge/item-links.dto.js';
import {
  knowledgeAttachmentFieldsSchema,
  knowledgeAttachmentSchema,
} from '../knowledge/knowledge-attachments.dto.js';
import {
  knowledgeBaseFieldsSchema,
  knowledgeBaseSchema,
} from '../knowledge/knowledge-bases.dto.js';
import {
  knowledgeItemFieldsSchema,
  knowledgeItemSchema,
} from '../knowledge/knowledge-items.dto.js';
import { mediaFieldsSchema, mediaSchema } from '../media/media.dto.js';
import { noteVersionSchema } from '../notes/note-versions.dto.js';
import { noteFieldsSchema, noteSchema } from '../notes/notes.dto.js';
import { projectFieldsSchema, projectSchema } from '../projects/projects.dto.js';
import { recordingFieldsSchema, recordingSchema } from '../recordings/recordings.dto.js';
import { shareSchema } from '../shares/shares.dto.js';
import { taskFieldsSchema, taskSchema } from '../tasks/tasks.dto.js';
import { usageSchema } from '../usage/usage.dto.js';

const MAX_POLL_TIMEOUT_SEC = 60;

const recordSchemas = {
  user: userSchema,
  usage: usageSchema,
  project: projectSchema,
  task: taskSchema,
  share: shareSchema,
  media: mediaSchema,
  note: noteSchema,
  noteVersion: noteVersionSchema,
  event: eventSchema,
  googleConnection: googleConnectionSchema,
  knowledgeBase: knowledgeBaseSchema,
  knowledgeItem: knowledgeItemSchema,
  itemLink: itemLinkSchema,
  knowledgeAttachment: knowledgeAttachmentSchema,
  bookingLink: bookingLinkSchema,
  booking: bookingSchema,
  capture: captureSchema,
  recording: recordingSchema,
  dailyPlan: dailyPlanSchema,
  agent: agentSchema,
  agentRun: agentRunSchema,
} satisfies Record<EntityType, z.ZodType>;

const recordSchema = z.union(Object.values(recordSchemas));
export type SyncedRecord = z.infer<typeof recordSchema>;

const envelopeSchema = z.object({
  id: idSchema,
  entityId: idSchema,
  updatedAt: instantSchema,
  isUpdate: z.boolean().optional(),
});

export const mutationSchema = z
  .discriminatedUnion('entityType', [
    envelopeSchema.extend({ entityType: z.literal('user'), fields: userFieldsSchema.partial() }),
    envelopeSchema.extend({
      entityType: z.literal('project'),
      fields: projectFieldsSchema.partial(),
    }),
    envelopeSchema.extend({ entityType: z.literal('task'), fields: taskFieldsSchema.partial() }),
    envelopeSchema.extend({ entityType: z.literal('media'), fields: mediaFieldsSchema.partial() }),
    envelopeSchema.extend({ entityType: z.literal('note'), fields: noteFieldsSchema.partial() }),
    envelopeSchema.extend({ entityType: z.literal('event'), fields: eventFieldsSchema.partial() }),
    envelopeSchema.extend({
      entityType: z.literal('knowledgeBase'),
      fields: knowledgeBaseFieldsSchema.partial(),
    }),
    envelopeSchema.extend({
      entityType: z.literal('knowledgeItem'),
      fields: knowledgeItemFieldsSchema.partial(),
    }),
    envelopeSchema.extend({
      entityType: z.literal('itemLink'),
      fields: itemLinkFieldsSchema.partial(),
    }),
    envelopeSchema.extend({
      entityType: z.literal('knowledgeAttachment'),
      fields: knowledgeAttachmentFieldsSchema.partial(),
    }),
    envelopeSchema.extend({
      entityType: z.literal('bookingLink'),
      fields: bookingLinkFieldsSchema.partial(),
    }),
    envelopeSchema.extend({
      entityType: z.literal('capture'),
      fields: captureFieldsSchema.partial(),
    }),
    envelopeSchema.extend({
      entityType: z.literal('recording'),
      fields: recordingFieldsSchema.partial(),
    }),
    envelopeSchema.extend({
      entityType: z.literal('dailyPlan'),
      fields: dailyPlanFieldsSchema.partial(),
    }),
    envelopeSchema.extend({ entityType: z.literal('agent'), fields: agentFieldsSchema.partial() }),
  ])
  .meta({ id: 'Mutation' });
export type Mutation = z.infer<typeof mutationSchema>;

/** A mutation that fails `mutationSchema` is rejected alone, so the request requires only its id. */
const invalidMutationSchema = z.looseObject({ id: z.string() });

const cursorSchema = z
  .string()
  .regex(/^[0-9a-f]+\.\d{1,15}$/, 'must be the cursor of an earlier response');

export const pushRequestSchema = z.object({
  mutations: z.array(z.union([mutationSchema, invalidMutationSchema])).max(MAX_MUTATIONS_PER_PUSH),
  cursor: cursorSchema
    .optional()
    .describe(
      'The cursor of the last pull. If the database was restored since, the push returns 409',
    ),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

const recordStateSchema = z.object({
  record: recordSchema.nullable(),
  sequence: z.int().describe('Orders the states of one record across push and pull responses'),
});

const changeSchema = recordStateSchema
  .extend({ entityType: z.enum(ENTITY_TYPES), entityId: idSchema })
  .meta({ id: 'Change' });
export type Change = z.infer<typeof changeSchema>;

export const pushResponseSchema = z.object({
  results: z.array(
    recordStateSchema
      .extend({
        id: z.string(),
        status: z.enum(['applied', 'rejected']),
        code: problemSchema.shape.code.optional(),
        detail: z.string().optional(),
      })
      .meta({ id: 'MutationResult' }),
  ),
  sideEffects: z
    .array(changeSchema)
    .describe('Other tasks that the mutations changed, such as the next instance of a repeat'),
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

export const pullQuerySchema = z.object({
  since: cursorSchema.optional(),
  timeoutSec: z.coerce.number().int().min(0).max(MAX_POLL_TIMEOUT_SEC).default(0),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export const pullResponseSchema = z
  .object({
    changes: z.array(changeSchema),
    cursor: z.string(),
    hasMore: z.boolean(),
    isReset: z
      .boolean()
      .describe(
        'The database was restored after `since` was issued, so this page starts a full sync',
      ),
  })
  .meta({ id: 'ChangePage' });
export type PullResponse = z.infer<typeof pullResponseSchema>;
