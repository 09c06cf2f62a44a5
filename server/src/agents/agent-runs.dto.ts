import { z } from 'zod';
import { pageQuerySchema } from '../common/pagination.js';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  recordMetadataShape,
} from '../common/schemas.js';
import { MAX_AGENT_REPLY_LENGTH } from '../domain/agents.js';
import { searchResultSchema } from '../search/search.dto.js';

export const failureReasonSchema = z.enum([
  'cancelled',
  'reassigned',
  'deleted',
  'access_lost',
  'step_limit',
  'ai_disabled',
  'ai_consent_required',
  'ai_owner_consent_required',
  'ai_input_too_large',
  'ai_unavailable',
  'tier_limit_reached',
  'internal_error',
]);
export type FailureReason = z.infer<typeof failureReasonSchema>;

const logEntrySchema = z
  .object({
    at: instantSchema,
    type: z.enum(['search', 'read', 'ask', 'reply', 'finish']),
    text: z.string(),
  })
  .meta({ id: 'AgentLogEntry' });
export type LogEntry = z.infer<typeof logEntrySchema>;

const runResultSchema = z
  .object({
    text: z.string(),
    citations: z.array(searchResultSchema),
    subtasks: z.array(z.string()).describe('Suggested titles. No subtask is created.'),
  })
  .meta({ id: 'AgentRunResult' });

export const agentRunSchema = z
  .object({
    ...recordMetadataShape,
    agentId: idSchema,
    taskId: idSchema,
    state: z.enum(['queued', 'running', 'needs_input', 'done', 'failed']),
    failureReason: failureReasonSchema.nullable(),
    log: z.array(logEntrySchema),
    question: z.string().nullable().describe('The latest question'),
    reply: z.string().nullable().describe('The reply to the latest question'),
    result: runResultSchema.nullable(),
  })
  .meta({ id: 'AgentRun' });
export type AgentRun = z.infer<typeof agentRunSchema>;

export const agentRunQuerySchema = pageQuerySchema.extend({
  agentId: idSchema.optional(),
  taskId: idSchema.optional(),
});
export type AgentRunQuery = z.infer<typeof agentRunQuerySchema>;

export const runReplySchema = z.object({
  reply: createTextSchema(MAX_AGENT_REPLY_LENGTH).trim().min(1),
});
export type RunReply = z.infer<typeof runReplySchema>;
