import { Injectable, Logger } from '@nestjs/common';
import pg from 'pg';
import { ApiError, createValidationError } from '../common/api-error.js';
import { idSchema } from '../common/schemas.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { OnSchedule } from '../jobs/job.js';
import { MutationDispatcher } from './mutation-dispatcher.js';
import { RecordLoader } from './record-loader.js';
import { parseCursor, predatesRestore } from './sync-cursor.js';
import {
  type Change,
  type Mutation,
  mutationSchema,
  type PushRequest,
  type PushResponse,
} from './sync.dto.js';
import { SyncRepository } from './sync.repository.js';

type ReceivedMutation = PushRequest['mutations'][number];

interface BatchOutcome {
  /** The reasons for rejections, at the indexes of their mutations. */
  rejections: (ApiError | undefined)[];
  changedTaskIds: string[];
}

/** SQLSTATEs that every retry would repeat: a data exception, NOT NULL, CHECK and a size limit. */
const REFUSED_VALUE_CODE_PATTERN = /^(22...|23502|23514|54000)$/;

@Injectable()
export class PushService {
  private readonly logger = new Logger(PushService.name);

  constructor(
    private readonly database: Database,
    private readonly repository: SyncRepository,
    private readonly dispatcher: MutationDispatcher,
    private readonly recordLoader: RecordLoader,
  ) {}

  async pushMutations(userId: string, { mutations, cursor }: PushRequest): Promise<PushResponse> {
    if (cursor !== undefined) {
      await this.requireNoRestoreSince(userId, cursor);
    }
    const entityIds = mutations.flatMap(
      mutation => idSchema.safeParse(mutation.entityId).data ?? [],
    );
    const { rejections, changedTaskIds } = await this.applyBatch(userId, entityIds, mutations);
    const changes = await this.loadChanges(userId, [...entityIds, ...changedTaskIds]);
    const states = new Map(
      changes.map(({ entityType, entityId, ...state }) => [
        getRecordKey(entityType, entityId),
        state,
      ]),
    );
    return {
      results: mutations.map((mutation, index) => ({
        id: mutation.id,
        status: rejections[index] ? 'rejected' : 'applied',
        code: rejections[index]?.code,
        detail: rejections[index]?.message,
        ...(states.get(getRecordKey(mutation.entityType, mutation.entityId)) ?? {
          record: null,
          sequence: 0,
        }),
      })),
      sideEffects: changes.filter(change => !entityIds.includes(change.entityId)),
    };
  }

  @OnSchedule('delete_old_applied_mutations', '30 3 * * *')
  deleteOldAppliedMutations(): Promise<void> {
    return this.repository.deleteOldAppliedMutations(this.database);
  }

  /**
   * A device finds the text that a restore lost by comparing `updatedAt`. Its own mutations would
   * raise the server's value and hide the loss, so it must pull first.
   */
  private async requireNoRestoreSince(userId: string, cursor: string): Promise<void> {
    const latest = await this.repository.findLatestPosition(this.database, userId);
    if (latest && predatesRestore(parseCursor(cursor), latest)) {
      throw new ApiError(
        'invalid_state',
        `cursor ${cursor} predates a restore of the database; pull before pushing`,
      );
    }
  }

  private async applyBatch(
    userId: string,
    entityIds: string[],
    mutations: ReceivedMutation[],
  ): Promise<BatchOutcome> {
    // Most batches have no rejection, and applying one as a unit saves three statements per mutation.
    const outcome = await this.catchRejection(mutations, () =>
      this.runWithLocks(entityIds, async transaction => {
        await this.applyMutations(transaction, userId, mutations);
        return { rejections: [], changedTaskIds: listChangedTaskIds(transaction, userId) };
      }),
    );
    return outcome instanceof ApiError
      ? this.applySeparately(userId, entityIds, mutations)
      : outcome;
  }

  private applySeparately(
    userId: string,
    entityIds: string[],
    mutations: ReceivedMutation[],
  ): Promise<BatchOutcome> {
    return this.runWithLocks(entityIds, async transaction => {
      const rejections: BatchOutcome['rejections'] = [];
      for (const mutation of mutations) {
        const outcome = await this.catchRejection([mutation], () =>
          transaction.runSavepoint(() => this.applyMutations(transaction, userId, [mutation])),
        );
        rejections.push(outcome instanceof ApiError ? outcome : undefined);
      }
      return { rejections, changedTaskIds: listChangedTaskIds(transaction, userId) };
    });
  }

  private runWithLocks<Result>(
    entityIds: string[],
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.database.runTransaction(async transaction => {
      // Two batches that edit the same records in different orders would otherwise deadlock.
      await transaction.lockKeys(entityIds);
      return work(transaction);
    });
  }

  private async applyMutations(
    transaction: Transaction,
    userId: string,
    receivedMutations: ReceivedMutation[],
  ): Promise<void> {
    const mutations = receivedMutations.map(parseMutation);
    const newIds = await this.repository.insertAppliedMutations(
      transaction,
      userId,
      mutations.map(mutation => mutation.id),
    );
    for (const mutation of mutations) {
      // Deleting the id also skips a duplicate within the batch.
      if (newIds.delete(mutation.id)) {
        await this.dispatcher.dispatchMutation(transaction, userId, mutation);
      }
    }
  }

  /** Returns the reason for a rejection. An unexpected error fails the request, so that the client retries. */
  private async catchRejection<Result>(
    receivedMutations: ReceivedMutation[],
    work: () => Promise<Result>,
  ): Promise<Result | ApiError> {
    try {
      return await work();
    } catch (error) {
      if (error instanceof ApiError && error.status < 500) {
        return error;
      }
      if (error instanceof pg.DatabaseError && REFUSED_VALUE_CODE_PATTERN.test(error.code ?? '')) {
        const entityTypes = new Set(receivedMutations.map(mutation => mutation.entityType));
        const detail = `The database refused a value of ${[...entityTypes].join(' or ')} with code ${error.code}`;
        this.logger.warn(detail);
        return new ApiError('internal_error', detail);
      }
      throw error;
    }
  }

  private loadChanges(userId: string, entityIds: string[]): Promise<Change[]> {
    return this.database.readSnapshot(async snapshot =>
      this.recordLoader.loadChanges(
        snapshot,
        await this.repository.findEntriesByEntityIds(snapshot, userId, entityIds),
      ),
    );
  }
}

/** An invalid mutation can have any JSON value in these fields, and some cannot be converted to a string. */
function getRecordKey(entityType: unknown, entityId: unknown): string {
  return JSON.stringify([entityType, entityId]);
}

function parseMutation(received: ReceivedMutation): Mutation {
  const { data: mutation, error } = mutationSchema.safeParse(received);
  if (error) {
    throw createValidationError(error.issues);
  }
  return mutation;
}

function listChangedTaskIds(transaction: Transaction, userId: string): string[] {
  return transaction.pendingChanges
    .filter(change => change.userId === userId && change.entityType === 'task')
    .map(change => change.entityId);
}
