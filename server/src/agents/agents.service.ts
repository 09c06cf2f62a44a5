// SCAFFOLD
import { Injectable } from '@nestjs/common';
import { createNotFoundError } from '../common/api-error.js';
import type { Transaction } from '../database/transaction.js';
import type { RecordWrite } from '../records/record-write.js';
import type { Agent, AgentFields } from './agents.dto.js';
@Injectable()
export class AgentsService {
  async upsertAgent(
    _transaction: Transaction,
    _userId: string,
    _write: RecordWrite<AgentFields>,
  ): Promise<Agent> {
    throw createNotFoundError();
  }
}
