import { Injectable } from '@nestjs/common';
import { AccountService } from '../account/account.service.js';
import type { Transaction } from '../database/transaction.js';
import { ProjectsService } from '../projects/projects.service.js';
import { buildWrite, type RecordWrite } from '../records/record-write.js';
import { TasksService } from '../tasks/tasks.service.js';
import type { Mutation, SyncedRecord } from './sync.dto.js';

/** Passes a mutation to the service that the entity's REST route also calls. */
@Injectable()
export class MutationDispatcher {
  constructor(
    private readonly account: AccountService,
    private readonly projects: ProjectsService,
    private readonly tasks: TasksService,
  ) {}

  dispatchMutation(
    transaction: Transaction,
    userId: string,
    mutation: Mutation,
  ): Promise<SyncedRecord> {
    const { entityId, updatedAt, isUpdate } = mutation;
    const toWrite = <Fields extends object>(
      fields: Fields,
    ): RecordWrite<Omit<Fields, 'updatedAt'>> =>
      buildWrite(entityId, { ...fields, updatedAt }, { isUpdate });

    switch (mutation.entityType) {
      case 'user':
        return this.account.updateUser(transaction, userId, toWrite(mutation.fields));
      case 'project':
        return this.projects.upsertProject(transaction, userId, toWrite(mutation.fields));
      case 'task':
        return this.tasks.upsertTask(transaction, userId, toWrite(mutation.fields));
    }
  }
}
