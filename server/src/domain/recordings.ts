export const RECORDING_STATES = [
  'recording',
  'uploading',
  'processing',
  'ready',
  'failed',
] as const;

export const RECORDING_FAILURE_REASONS = [
  'transcription_failed',
  'transcription_limit_reached',
  'no_speech',
  'summary_failed',
  'summary_limit_reached',
] as const;

export type RecordingFailureReason = (typeof RECORDING_FAILURE_REASONS)[number];

export const MAX_AUDIO_SEGMENT_COUNT = 1000;

export const RECORDING_DEFAULTS = {
  title: '',
  projectId: null,
  language: null,
  keepAudio: true,
  audioSegments: [],
  hasEnded: false,
};

/** The initial values of the fields that only the server writes. */
export const RECORDING_RESULT_DEFAULTS = {
  state: 'recording' as const,
  failureReason: null,
  transcript: null,
  partialTranscriptMediaIds: null,
  summary: null,
  actionItems: [],
  isAudioDeleted: false,
};

interface AudioSegment {
  mediaId: string;
  durationSec: number;
}

interface TranscribedAudio {
  audioSegments: AudioSegment[];
  transcript: object[] | null;
  partialTranscriptMediaIds: string[] | null;
}

export function listMediaIds(segments: AudioSegment[]): string[] {
  return segments.map(segment => segment.mediaId);
}

export function hasCompleteTranscript(recording: TranscribedAudio): boolean {
  return recording.transcript !== null && !recording.partialTranscriptMediaIds;
}

/** The segments that are not in the transcript and do not wait for their upload. */
export function listTranscribableSegments(
  recording: TranscribedAudio,
  pendingMediaIds: string[],
): AudioSegment[] {
  const excludedIds = [...pendingMediaIds, ...(recording.partialTranscriptMediaIds ?? [])];
  return hasCompleteTranscript(recording)
    ? []
    : recording.audioSegments.filter(segment => !excludedIds.includes(segment.mediaId));
}
