import { z } from 'zod';
import { pageQuerySchema } from '../common/pagination.js';
import {
  idSchema,
  instantSchema,
  languageCodeSchema,
  patchMetadataShape,
  recordMetadataShape,
  titleSchema,
} from '../common/schemas.js';
import {
  MAX_AUDIO_SEGMENT_COUNT,
  RECORDING_FAILURE_REASONS,
  RECORDING_STATES,
} from '../domain/recordings.js';

const MAX_SEGMENT_DURATION_SEC = 24 * 3600;

const audioSegmentSchema = z.object({
  mediaId: idSchema,
  durationSec: z.number().min(0).max(MAX_SEGMENT_DURATION_SEC),
});

export const recordingFieldsSchema = z.object({
  title: titleSchema,
  projectId: idSchema.nullable(),
  language: languageCodeSchema
    .nullable()
    .describe('The spoken language. With null, the transcription server detects it'),
  keepAudio: z.boolean().describe('If false, the audio is deleted once there is a transcript'),
  audioSegments: z
    .array(audioSegmentSchema)
    .max(MAX_AUDIO_SEGMENT_COUNT)
    .refine(
      segments => new Set(segments.map(segment => segment.mediaId)).size === segments.length,
      'must not repeat a mediaId',
    ),
  hasEnded: z.boolean().describe('Once true, neither it nor audioSegments can change'),
  deletedAt: instantSchema.nullable(),
});
export type RecordingFields = z.infer<typeof recordingFieldsSchema>;

export const recordingPatchSchema = recordingFieldsSchema.partial().extend(patchMetadataShape);
export type RecordingPatch = z.infer<typeof recordingPatchSchema>;

export const recordingSchema = recordingFieldsSchema
  .extend({
    ...recordMetadataShape,
    state: z.enum(RECORDING_STATES),
    failureReason: z.enum(RECORDING_FAILURE_REASONS).nullable(),
    transcript: z.array(z.object({ startSec: z.number(), text: z.string() })).nullable(),
    partialTranscriptMediaIds: z
      .array(idSchema)
      .nullable()
      .describe('The segments that the transcript covers, or null if it is absent or complete'),
    summary: z.string().nullable(),
    actionItems: z
      .array(z.object({ id: idSchema, title: z.string() }))
      .describe('A task that is created from an item takes its id'),
    isAudioDeleted: z.boolean(),
  })
  .meta({ id: 'Recording' });
export type Recording = z.infer<typeof recordingSchema>;

export const recordingQuerySchema = pageQuerySchema.extend({ projectId: idSchema.optional() });
export type RecordingQuery = z.infer<typeof recordingQuerySchema>;

export const transcribeQuerySchema = z.object({
  scope: z
    .enum(['all', 'uploaded'])
    .default('all')
    .describe('`uploaded` also accepts a recording that has not ended or lacks segments'),
});
export type TranscribeQuery = z.infer<typeof transcribeQuerySchema>;
