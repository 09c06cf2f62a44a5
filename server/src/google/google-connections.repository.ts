// SCAFFOLD
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { GoogleConnection } from './google-connections.dto.js';
@Injectable()
export class GoogleConnectionsRepository {
  async findByIds(_database: Queryable, _ids: string[]): Promise<GoogleConnection[]> {
    return [];
  }
}
