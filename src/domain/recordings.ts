import type { Schemas } from '../api/types';

export type Recording = Schemas['Recording'];
export type AudioSegment = Recording['audioSegments'][number];
export type ActionItem = Recording['actionItems'][number];
export type RecordingOptions = Pick<Recording, 'projectId' | 'language' | 'keepAudio'>;

export function getTotalDurationSec(segments: AudioSegment[]): number {
  return segments.reduce((sum, segment) => sum + segment.durationSec, 0);
}

/** Converts a position in the whole recording to one in a segment. A position past the end gives the end. */
export function locatePosition(
  segments: AudioSegment[],
  positionSec: number,
): { segmentIndex: number; offsetSec: number } {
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
