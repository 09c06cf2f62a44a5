import { once } from 'node:events';
import { addAbortSignal, type Readable, type Writable } from 'node:stream';
import archiver, { type Archiver } from 'archiver';

export interface ZipEntry {
  path: string;
  content: Readable;
  /** Stores the content without deflating it. */
  isCompressed?: boolean;
}

/**
 * Takes one entry at a time, at the speed at which `output` is read. Returns early when `signal`
 * aborts. After an error `output` stays open, so that the caller can abort it instead of ending it.
 */
export async function writeZip(
  entries: AsyncIterable<ZipEntry>,
  output: Writable,
  signal: AbortSignal,
): Promise<void> {
  const archive = archiver('zip');
  archive.pipe(output);
  try {
    for await (const entry of entries) {
      await appendEntry(archive, entry, signal);
    }
    await archive.finalize();
  } catch (error) {
    archive.unpipe(output).abort();
    if (!signal.aborted) {
      throw error;
    }
  }
}

async function appendEntry(
  archive: Archiver,
  { path, content, isCompressed }: ZipEntry,
  signal: AbortSignal,
): Promise<void> {
  archive.append(addAbortSignal(signal, content), { name: path, store: isCompressed });
  // archiver does not report an error of `content`. `once` rejects on one.
  await Promise.all([once(archive, 'entry', { signal }), once(content, 'end')]);
}
