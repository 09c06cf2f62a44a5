import type { Schemas } from '../api/types';
import { formatElapsedTime } from './elapsedTime';

export type Recording = Schemas['Recording'];
export type AudioSegment = Recording['audioSegments'][number];
export type ActionItem = Recording['actionItems'][number];
export type RecordingOptions = Pick<Recording, 'projectId' | 'language' | 'keepAudio'>;

export interface SegmentPosition {
  segmentIndex: number;
  offsetSec: number;
}

export function getTotalDurationSec(segments: AudioSegment[]): number {
  return segments.reduce((sum, segment) => sum + segment.durationSec, 0);
}

/** Converts a position in the whole recording to one in a segment. A position past the end gives the end. */
export function locatePosition(segments: AudioSegment[], positionSec: number): SegmentPosition {
  let offsetSec = positionSec;
  for (const [segmentIndex, { durationSec }] of segments.entries()) {
    if (offsetSec < durationSec || segmentIndex === segments.length - 1) {
      return { segmentIndex, offsetSec: Math.min(offsetSec, durationSec) };
    }
    offsetSec -= durationSec;
  }
  return { segmentIndex: 0, offsetSec: 0 };
}

export function hasAudio({ audioSegments, isAudioDeleted }: Recording): boolean {
  return audioSegments.length > 0 && !isAudioDeleted;
}

/** Whether transcribing `durationSec` costs more than `minuteCount`. Any audio costs at least a minute. */
export function exceedsMinutes(durationSec: number, minuteCount: number): boolean {
  return Math.max(Math.floor(durationSec), 1) > minuteCount * 60;
}

/** The title, summary, action items and transcript as plain text. */
export function formatRecordingText({
  title,
  summary,
  actionItems,
  transcript,
}: Recording): string {
  const itemLines = actionItems.map(item => `- ${item.title}`);
  const transcriptLines = (transcript ?? []).map(
    ({ startSec, text }) => `${formatElapsedTime(startSec)} ${text}`,
  );
  return [title, summary, itemLines.join('\n'), transcriptLines.join('\n')]
    .filter(Boolean)
    .join('\n\n');
}
