import { z } from 'zod';
import { type AiUseCase, createModelTextSchema } from '../ai/ai-use-case.js';
import { MAX_TITLE_LENGTH } from '../domain/limits.js';

const MAX_SUMMARY_LENGTH = 1200;

const resultSchema = z.object({
  title: createModelTextSchema(MAX_TITLE_LENGTH),
  summary: createModelTextSchema(MAX_SUMMARY_LENGTH).min(1),
  actionItems: z.array(createModelTextSchema(MAX_TITLE_LENGTH).min(1)).max(30),
});
export type MeetingSummary = z.infer<typeof resultSchema>;

export interface MeetingSummaryInput {
  lines: string[];
}

export const meetingSummaryUseCase: AiUseCase<MeetingSummaryInput, MeetingSummary> = {
  name: 'meeting_summary',
  instructions: [
    'Summarize a meeting. `lines` is its transcript, a part of it, or the summaries of its consecutive parts.',
    'title: the topic in 2 to 5 words.',
    'summary: 2 to 4 plain sentences with the decisions, amounts and dates. State only what `lines` says.',
    'actionItems: what somebody agreed or was asked to do, each a short task title that starts with a verb. It may be empty.',
  ].join('\n'),
  resultSchema,
  sampleInput: {
    lines: [
      'The hall is free on 20 and 21 March.',
      'The deposit is 600, and we need it by Friday.',
      'Fine, I will send it tomorrow.',
    ],
  },
};
