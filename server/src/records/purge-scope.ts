/** Selects deleted records: everyone's that were deleted before a time, or all of one owner. */
export type PurgeScope =
  { deletedBefore: Date; ownerId?: undefined } | { deletedBefore?: undefined; ownerId: string };

/** An SQL condition whose parameters are `[scope.deletedBefore, scope.ownerId]`. */
export const IS_IN_PURGE_SCOPE = '(deleted_at < $1 OR (owner_id = $2 AND deleted_at IS NOT NULL))';

/** Every module with soft-deleted records handles it, and purges those in `scope`. */
export class PurgeRequestedEvent {
  constructor(readonly scope: PurgeScope) {}
}
