// SCAFFOLD
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { Media } from './media.dto.js';
@Injectable()
export class MediaRepository {
  async findByIds(_database: Queryable, _ids: string[]): Promise<Media[]> {
    return [];
  }
}
