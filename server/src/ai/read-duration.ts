import { parseWebStream } from 'music-metadata';

/** Returns undefined if the container states no duration, as in a browser's WebM, or cannot be parsed. */
export async function readDurationSec(file: Blob): Promise<number | undefined> {
  try {
    const { format } = await parseWebStream(
      file.stream(),
      { size: file.size },
      { duration: true, skipCovers: true },
    );
    return format.duration && Number.isFinite(format.duration) ? format.duration : undefined;
  } catch {
    // The transcription server decodes more formats than this parser, so it decides what is valid.
    return undefined;
  }
}
