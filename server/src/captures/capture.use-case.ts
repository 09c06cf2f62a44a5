import { z } from 'zod';
import { type AiUseCase, createModelTextSchema } from '../ai/ai-use-case.js';
import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../domain/limits.js';
import { captureDraftSchema, MAX_DRAFT_COUNT } from './captures.dto.js';

const modelDraftSchema = captureDraftSchema.omit({ id: true, projectId: true }).extend({
  title: createModelTextSchema(MAX_TITLE_LENGTH).min(1),
  notes: createModelTextSchema(MAX_TEXT_LENGTH).nullable(),
  project: z.string().nullable(),
});
export type ModelDraft = z.infer<typeof modelDraftSchema>;

export const captureUseCase: AiUseCase<{ text: string }, { drafts: ModelDraft[] }> = {
  name: 'capture',
  instructions: [
    'Split `text` into drafts, one for each thing that it mentions, in its order. Leave nothing out and invent nothing.',
    'type: task for something to do, event for an appointment or a meeting, note for a fact or an idea.',
    'title: short, without the words that became other fields. notes: further details from the text, or null.',
    'dueDate (YYYY-MM-DD), dueTime (HH:mm) and estimateMin (minutes): the deadline and effort of a task, or the start and length of an event. Null unless stated.',
    'repeatRule: like "daily", "weekly:MO,WE" or "monthly:15", or null. priority: 3 if called urgent or important, otherwise 0.',
    'project: the entry of `projects` that the text names, or null.',
  ].join('\n'),
  resultSchema: z.object({ drafts: z.array(modelDraftSchema).min(1).max(MAX_DRAFT_COUNT) }),
  sampleInput: {
    text: 'Call the plumber tomorrow, lunch with Sam on Friday at one, and note that the budget is 4,200',
  },
};
