// SCAFFOLD
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { NoteVersion } from './note-versions.dto.js';
@Injectable()
export class NoteVersionsRepository {
  async findByIds(_database: Queryable, _ids: string[]): Promise<NoteVersion[]> {
    return [];
  }
}
