import { Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.js';
import { DomainEvents, OnDomainEvent } from '../common/domain-events.js';
import { buildPage, type Page } from '../common/pagination.js';
import { ID_ORDER, type SortOrder } from '../common/sort-order.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import { PROJECT_DEFAULTS } from '../domain/project-defaults.js';
import { mergeFields, omitFieldStamps, type Stored } from '../records/merge-fields.js';
import { PurgeRequestedEvent } from '../records/purge-scope.js';
import {
  buildNewRecordMetadata,
  changesField,
  lockWriteTarget,
  type RecordWrite,
} from '../records/record-write.js';
import { recordPurge } from '../records/tombstones.js';
import type { Project, ProjectFields, ProjectQuery } from './projects.dto.js';
import { ProjectSavedEvent, ProjectsPurgingEvent } from './projects.events.js';
import { ProjectsRepository } from './projects.repository.js';

@Injectable()
export class ProjectsService {
  constructor(
    private readonly database: Database,
    private readonly repository: ProjectsRepository,
    private readonly accessService: AccessService,
    private readonly domainEvents: DomainEvents,
  ) {}

  async listProjects(
    userId: string,
    query: ProjectQuery,
    order: SortOrder<Project> = ID_ORDER,
  ): Promise<Page<Project>> {
    const sharedProjectIds = await this.accessService.listSharedItemIds(
      this.database,
      userId,
      'project',
    );
    return buildPage(
      await this.repository.findPage(this.database, userId, sharedProjectIds, query, order),
      query.limit,
      order,
    );
  }

  async upsertProject(
    transaction: Transaction,
    userId: string,
    write: RecordWrite<ProjectFields>,
  ): Promise<Project> {
    const previousProject = await lockWriteTarget(transaction, this.repository, write);
    const memberIds = previousProject
      ? await this.authorizeUpdate(transaction, userId, previousProject, write)
      : [userId];
    const project = mergeFields<Stored<Project>>(
      previousProject ?? { ...PROJECT_DEFAULTS, ...buildNewRecordMetadata(write, userId) },
      write,
    );
    await this.repository.saveProject(transaction, project);
    transaction.recordChange('project', project.id, memberIds);
    await this.domainEvents.publishEvent(
      transaction,
      new ProjectSavedEvent(project, previousProject),
    );
    return omitFieldStamps(project);
  }

  @OnDomainEvent(PurgeRequestedEvent)
  async purgeProjects(transaction: Transaction, { scope }: PurgeRequestedEvent): Promise<void> {
    const projects = await this.repository.lockDeleted(transaction, scope);
    const projectIds = projects.map(project => project.id);
    await this.domainEvents.publishEvent(transaction, new ProjectsPurgingEvent(projectIds));
    await this.repository.deleteByIds(transaction, projectIds);
    await recordPurge(transaction, 'project', projects);
  }

  /** Returns the ids of the project's members. */
  private async authorizeUpdate(
    transaction: Transaction,
    userId: string,
    project: Project,
    write: RecordWrite<ProjectFields>,
  ): Promise<string[]> {
    const minimumRole = changesField(write, project, ['deletedAt', 'status']) ? 'owner' : 'editor';
    const scope = { ownerId: project.ownerId, projectId: project.id };
    const { memberIds } = await this.accessService.requireRole(
      transaction,
      userId,
      scope,
      minimumRole,
    );
    return memberIds;
  }
}
