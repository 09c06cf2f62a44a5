// SCAFFOLD
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { Note } from './notes.dto.js';
@Injectable()
export class NotesRepository {
  async findByIds(_database: Queryable, _ids: string[]): Promise<Note[]> {
    return [];
  }
}
