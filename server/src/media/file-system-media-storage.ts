import { createWriteStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { ApiError } from '../common/api-error.js';
import { CONFIG, type Config } from '../config/config.js';
import type { ByteRange, FileLocation, MediaStorage } from './media-storage.js';

/** Stores each file as `MEDIA_DIRECTORY/<ownerId>/<storageKey>`. */
@Injectable()
export class FileSystemMediaStorage implements MediaStorage {
  private readonly logger = new Logger(FileSystemMediaStorage.name);

  constructor(@Inject(CONFIG) private readonly config: Config) {}

  async writeFile(location: FileLocation, content: Readable): Promise<number> {
    const path = this.getPath(location);
    try {
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      // Opened before streaming, so that the file cannot appear after a failed write was cleaned up.
      const output = createWriteStream(path, { fd: await open(path, 'wx', 0o600), flush: true });
      await pipeline(content, output);
      return output.bytesWritten;
    } catch (error) {
      // Errors of `content`, such as an aborted request, come from no system call.
      if (error instanceof Error && 'syscall' in error) {
        this.logger.error(`Cannot write to MEDIA_DIRECTORY: ${error.message}`);
        throw new ApiError('storage_unavailable', 'The media storage cannot store the file');
      }
      throw error;
    }
  }

  async openFile(location: FileLocation, range?: ByteRange): Promise<Readable> {
    const file = await open(this.getPath(location));
    return file.createReadStream(range);
  }

  deleteFile(location: FileLocation): Promise<void> {
    return rm(this.getPath(location), { force: true });
  }

  deleteUserFiles(ownerId: string): Promise<void> {
    return rm(join(this.config.MEDIA_DIRECTORY, ownerId), { recursive: true, force: true });
  }

  private getPath({ ownerId, storageKey }: FileLocation): string {
    return join(this.config.MEDIA_DIRECTORY, ownerId, storageKey);
  }
}
