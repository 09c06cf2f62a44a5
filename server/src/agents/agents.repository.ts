// SCAFFOLD
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { Agent } from './agents.dto.js';
@Injectable()
export class AgentsRepository {
  async findByIds(_database: Queryable, _ids: string[]): Promise<Agent[]> {
    return [];
  }
}
