import { z } from 'zod';
import { languageCodeSchema, longTextSchema } from '../common/schemas.js';
import { captureDraftSchema } from './captures.dto.js';

export const captureRequestSchema = z.object({ text: longTextSchema.trim().min(1) });
export type CaptureRequest = z.infer<typeof captureRequestSchema>;

export const captureProposalSchema = z
  .object({ drafts: z.array(captureDraftSchema) })
  .meta({ id: 'CaptureProposal' });
export type CaptureProposal = z.infer<typeof captureProposalSchema>;

export const dictationRequestSchema = z.object({
  language: languageCodeSchema.optional(),
});
export type DictationRequest = z.infer<typeof dictationRequestSchema> & { file: Blob };

export const dictationSchema = z
  .object({ text: z.string().describe('Empty if nothing was said') })
  .meta({ id: 'Dictation' });
export type Dictation = z.infer<typeof dictationSchema>;
