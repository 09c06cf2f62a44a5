import { Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.js';
import { OnDomainEvent } from '../common/domain-events.js';
import type { Transaction } from '../database/transaction.js';
import { NoteVersionsRepository } from '../notes/note-versions.repository.js';
import { NoteSavedEvent } from '../notes/notes.events.js';
import { ProjectSavedEvent } from '../projects/projects.events.js';
import { TaskSavedEvent } from '../tasks/tasks.events.js';
import { TasksRepository } from '../tasks/tasks.repository.js';
import { ShareWriter } from './share-writer.js';
import { SharedItemsRepository } from './shared-items.repository.js';
import { SharesRepository } from './shares.repository.js';

/**
 * Deleting and restoring write only the parent record. These handlers cover the collaborators for
 * whom that is not enough: those who joined while it was deleted, and those who have only a descendant.
 */
@Injectable()
export class DeletionEventHandlers {
  constructor(
    private readonly repository: SharesRepository,
    private readonly itemsRepository: SharedItemsRepository,
    private readonly writer: ShareWriter,
    private readonly accessService: AccessService,
    private readonly tasksRepository: TasksRepository,
    private readonly versionsRepository: NoteVersionsRepository,
  ) {}

  @OnDomainEvent(TaskSavedEvent)
  async deliverRestoredSubtasks(
    transaction: Transaction,
    { task, previousTask }: TaskSavedEvent,
  ): Promise<void> {
    if (previousTask?.deletedAt && task.deletedAt === null) {
      const memberIds = await this.accessService.getMemberIds(transaction, task);
      for (const { id } of await this.tasksRepository.findLiveSubtasks(transaction, task.id)) {
        transaction.recordChange('task', id, memberIds);
      }
    }
  }

  @OnDomainEvent(NoteSavedEvent)
  async deliverRestoredVersions(
    transaction: Transaction,
    { note, previousNote }: NoteSavedEvent,
  ): Promise<void> {
    if (previousNote?.deletedAt && note.deletedAt === null) {
      const scope = { ...note, noteId: note.id };
      const memberIds = await this.accessService.getMemberIds(transaction, scope);
      for (const id of await this.versionsRepository.findIdsByNoteIds(transaction, [note.id])) {
        transaction.recordChange('noteVersion', id, memberIds);
      }
    }
  }

  /** Removes the directly shared notes of a deleted project, and delivers them again on restore. */
  @OnDomainEvent(ProjectSavedEvent)
  async deliverProjectNotes(
    transaction: Transaction,
    { project, previousProject }: ProjectSavedEvent,
  ): Promise<void> {
    if (previousProject && project.deletedAt !== previousProject.deletedAt) {
      const shares = await this.repository.findNoteRowsByProject(transaction, project.id);
      for (const share of await this.writer.lockShares(transaction, shares)) {
        await this.writer.deliverContent(transaction, share);
      }
    }
  }

  /** An offline edit can arrive after the note's project was deleted, and must not deliver the note again. */
  @OnDomainEvent(NoteSavedEvent)
  async removeHiddenNote(transaction: Transaction, { note }: NoteSavedEvent): Promise<void> {
    if (note.projectId !== null) {
      const userIds = await this.itemsRepository.findSuspendedUserIds(
        transaction,
        note.id,
        note.projectId,
      );
      transaction.recordRemoval('note', note.id, userIds);
    }
  }
}
