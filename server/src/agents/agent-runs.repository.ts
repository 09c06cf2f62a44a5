// SCAFFOLD
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { AgentRun } from './agent-runs.dto.js';
@Injectable()
export class AgentRunsRepository {
  async findByIds(_database: Queryable, _ids: string[]): Promise<AgentRun[]> {
    return [];
  }
}
