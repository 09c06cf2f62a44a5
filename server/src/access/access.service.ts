import { Injectable } from '@nestjs/common';
import { ApiError, createNotFoundError } from '../common/api-error.js';
import type { Queryable } from '../database/queryable.js';
import { hasRole, type Role } from '../domain/roles.js';
import { AccessRepository, type ShareItemType } from './access.repository.js';

/** What determines who can access a record: its owner, and the shares of its project and of the note itself. */
export interface AccessScope {
  ownerId: string;
  projectId: string | null;
  noteId?: string;
}

export interface Access {
  role: Role;
  ownerId: string;
  /** Everyone who can read the record, and so receives its changes. */
  memberIds: string[];
}

/** Decides access for every caller. Writers pass their transaction, which keeps the members stable until it commits. */
@Injectable()
export class AccessService {
  constructor(private readonly repository: AccessRepository) {}

  /** For records that are never shared. */
  requireOwner<Entity extends { ownerId: string }>(
    userId: string,
    record: Entity | undefined,
  ): Entity {
    if (record?.ownerId !== userId) {
      throw createNotFoundError();
    }
    return record;
  }

  /** Throws `not_found` for a non-member and `forbidden` for a member below `minimumRole`. */
  async requireRole(
    database: Queryable,
    userId: string,
    scope: AccessScope,
    minimumRole: Role,
  ): Promise<Access> {
    await this.lockProjectMembers(database, scope);
    return checkRole(await this.findRoles(database, scope), userId, scope.ownerId, minimumRole);
  }

  /** Like `requireRole`, for a project given by id. A deleted project is `not_found`. */
  async requireProjectRole(
    database: Queryable,
    userId: string,
    projectId: string,
    minimumRole: Role,
  ): Promise<Access> {
    const project = await this.repository.lockProjectMembers(database, projectId);
    if (!project || project.deletedAt !== null) {
      throw createNotFoundError();
    }
    const roles = await this.findRoles(database, { ownerId: project.ownerId, projectId });
    return checkRole(roles, userId, project.ownerId, minimumRole);
  }

  /** For a record that `userId` creates in, or moves to, a project or (with null) their own workspace. */
  async requireDestination(
    database: Queryable,
    userId: string,
    projectId: string | null,
  ): Promise<Access> {
    return projectId === null
      ? { role: 'owner', ownerId: userId, memberIds: [userId] }
      : this.requireProjectRole(database, userId, projectId, 'editor');
  }

  /** The recipients of a change that the server makes on its own behalf. */
  async getMemberIds(database: Queryable, scope: AccessScope): Promise<string[]> {
    const { memberIds } = await this.requireRole(database, scope.ownerId, scope, 'owner');
    return memberIds;
  }

  /** Blocks changes to the shares of the scope's project until the transaction ends. */
  async lockProjectMembers(database: Queryable, { projectId }: AccessScope): Promise<void> {
    if (projectId !== null) {
      await this.repository.lockProjectMembers(database, projectId);
    }
  }

  listSharedItemIds(
    database: Queryable,
    userId: string,
    itemType: ShareItemType,
  ): Promise<string[]> {
    return this.repository.findSharedItemIds(database, userId, itemType);
  }

  // Runs as a separate statement after the project lock: a single statement would read the shares
  // from a snapshot taken before the lock was granted.
  private async findRoles(
    database: Queryable,
    { ownerId, projectId, noteId }: AccessScope,
  ): Promise<Map<string, Role>> {
    const roles = new Map<string, Role>([[ownerId, 'owner']]);
    if (projectId === null && noteId === undefined) {
      return roles;
    }
    for (const { userId, role } of await this.repository.findCollaborators(
      database,
      projectId,
      noteId ?? null,
    )) {
      if (!hasRole(roles.get(userId), role)) {
        roles.set(userId, role);
      }
    }
    return roles;
  }
}

function checkRole(
  roles: Map<string, Role>,
  userId: string,
  ownerId: string,
  minimumRole: Role,
): Access {
  const role = roles.get(userId);
  if (!role) {
    throw createNotFoundError();
  }
  if (!hasRole(role, minimumRole)) {
    throw new ApiError(
      'forbidden',
      `The action requires role ${minimumRole}, the caller has role ${role}`,
    );
  }
  return { role, ownerId, memberIds: [...roles.keys()] };
}
