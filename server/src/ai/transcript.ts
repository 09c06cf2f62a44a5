interface TranscriptSegment {
  /** Fractional seconds from the start of the recording. */
  startSec: number;
  endSec: number;
  text: string;
}

export interface Transcript {
  durationSec: number;
  /** Empty if nothing was said. */
  segments: TranscriptSegment[];
}

/** Continues `transcript` with the transcript of the next file of the same recording. */
export function appendTranscript(transcript: Transcript, next: Transcript): Transcript {
  const offsetSec = transcript.durationSec;
  const shiftedSegments = next.segments.map(segment => ({
    ...segment,
    startSec: segment.startSec + offsetSec,
    endSec: segment.endSec + offsetSec,
  }));
  return {
    durationSec: offsetSec + next.durationSec,
    segments: [...transcript.segments, ...shiftedSegments],
  };
}

/** The files of a recording are rounded up together, after dropping an encoder's fraction of a second. */
export function getChargedMinuteCount(durationsSec: (number | undefined)[]): number {
  const totalSec = durationsSec.reduce<number>((sum, durationSec = 0) => sum + durationSec, 0);
  return Math.max(1, Math.ceil(Math.floor(totalSec) / 60));
}
