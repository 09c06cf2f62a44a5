import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Piscina } from 'piscina';
import { CONFIG, type Config } from '../config/config.js';
import type { Extraction, ExtractionTask, SourceFile } from './extraction.js';
import { EXTRACTION_WORKER_URL } from './extraction.worker.js';

const EXTRACTION_TIMEOUT_MS = 30 * 60_000;

/** Runs the extractors in threads, so that a slow file stalls no other job and can be terminated. */
@Injectable()
export class ExtractionPool implements OnApplicationShutdown {
  private readonly pool = new Piscina<ExtractionTask, Extraction>({
    filename: EXTRACTION_WORKER_URL,
    minThreads: 0,
    // One thread for each job that a worker runs at once, so that no timeout elapses in a queue.
    maxThreads: 6,
    idleTimeout: 5 * 60_000,
    // An idle thread must keep its event loop running for the OCR engine's own thread.
    atomics: 'disabled',
    resourceLimits: { maxOldGenerationSizeMb: 1024 },
  });

  constructor(@Inject(CONFIG) private readonly config: Config) {}

  async extractFile(file: SourceFile, signal: AbortSignal): Promise<Extraction> {
    const timeoutSignal = AbortSignal.timeout(EXTRACTION_TIMEOUT_MS);
    try {
      return await this.pool.run(
        { ...file, ocrDataDirectory: this.config.OCR_DATA_DIRECTORY },
        { signal: AbortSignal.any([signal, timeoutSignal]) },
      );
    } catch (error) {
      if (timeoutSignal.aborted) {
        return { reason: 'timeout' };
      }
      if (isResourceLimitError(error)) {
        return { reason: 'too_large' };
      }
      throw error;
    }
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.destroy();
  }
}

/** V8 throws a RangeError when deep nesting overflows the stack or a string is too long. */
function isResourceLimitError(error: unknown): boolean {
  return (
    error instanceof RangeError ||
    (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY'
  );
}
