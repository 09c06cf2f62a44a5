import { isDeepStrictEqual } from 'node:util';
import { groupByKey } from '../../src/domain/collections';

/** Each write of a field, with the bounds of its stamp after the server clamped it to its own clock. */
function listFieldWrites(acceptedPushes) {
  const pushesByMutationId = groupByKey(acceptedPushes, push => push.mutation.id);
  return [...pushesByMutationId.values()].flatMap(pushes => {
    const { entityType, entityId, fields, updatedAt } = pushes[0].mutation;
    const stampMs = Date.parse(updatedAt);
    return Object.entries(fields)
      .filter(([fieldName]) => fieldName !== 'baseVersionId')
      .map(([fieldName, value]) => ({
        recordKey: `${entityType}:${entityId}`,
        fieldName,
        value,
        minStampMs: Math.min(stampMs, ...pushes.map(push => push.sentAtMs)),
        maxStampMs: Math.min(stampMs, ...pushes.map(push => push.answeredAtMs)),
      }));
  });
}

/** A subtask follows its parent's project and completion without a write of its own. */
function isDerivedFromParent(record, fieldName) {
  const isCompletion = fieldName === 'status' && record?.status === 'done';
  return Boolean(record?.parentTaskId) && (fieldName === 'projectId' || isCompletion);
}

function hasWrittenValue(record, { fieldName, value }) {
  // The server replaces a deletion's instant with the time of receipt.
  return fieldName === 'deletedAt'
    ? (record.deletedAt === null) === (value === null)
    : isDeepStrictEqual(record[fieldName], value);
}

/** The fields in `recordsByKey` whose value is not that of their latest accepted write. */
export function findLostWrites(recordsByKey, acceptedPushes) {
  const writesByField = groupByKey(
    listFieldWrites(acceptedPushes),
    write => `${write.recordKey}:${write.fieldName}`,
  );
  return [...writesByField.values()].flatMap(writes => {
    const [{ recordKey, fieldName }] = writes;
    const record = recordsByKey[recordKey];
    const latestStampMs = Math.max(...writes.map(write => write.minStampMs));
    const latestWrites = writes.filter(write => write.maxStampMs >= latestStampMs);
    const isLatest = latestWrites.some(write => record && hasWrittenValue(record, write));
    return isLatest || isDerivedFromParent(record, fieldName) ? [] : [{ record, latestWrites }];
  });
}

/** The accepted renames that lost to the title which the user replaced. */
export function findRevertedRenames(recordsByKey, acceptedPushes, renames) {
  const acceptedTitles = new Set(acceptedPushes.map(push => push.mutation.fields.title));
  const titlesById = new Map(Object.values(recordsByKey).map(({ id, title }) => [id, title]));
  return renames.filter(
    ({ id, previousTitle, title }) =>
      acceptedTitles.has(title) && titlesById.get(id) === previousTitle,
  );
}

/** The records whose owner or project differs from that of their project or parent task. */
export function findMisplacedRecords(recordsByKey) {
  return Object.values(recordsByKey).filter(
    ({ ownerId, projectId, parentTaskId }) =>
      (projectId && recordsByKey[`project:${projectId}`]?.ownerId !== ownerId) ||
      (parentTaskId && recordsByKey[`task:${parentTaskId}`]?.projectId !== projectId),
  );
}

/** A collaborator who joins later does not receive a deleted record or its descendants. */
function isHidden(recordsByKey, { deletedAt, projectId, parentTaskId, noteId }) {
  const parents = [`project:${projectId}`, `task:${parentTaskId}`, `note:${noteId}`].flatMap(
    recordKey => recordsByKey[recordKey] ?? [],
  );
  return Boolean(deletedAt) || parents.some(parent => isHidden(recordsByKey, parent));
}

/** Compares `deviceRecordsByKey` with what ownership and shares allow `account` to read. */
export function findAccessErrors(recordsByKey, deviceRecordsByKey, account) {
  const sharedItemIds = Object.values(recordsByKey)
    .filter(record => record.itemId && record.email === account.email)
    .map(share => share.itemId);
  const canRead = record =>
    record.noteId
      ? canRead(recordsByKey[`note:${record.noteId}`])
      : record.ownerId === account.id ||
        [record.id, record.projectId, record.itemId].some(id => sharedItemIds.includes(id));
  return {
    leakedRecords: Object.values(deviceRecordsByKey).filter(record => !canRead(record)),
    missingRecords: Object.entries(recordsByKey).filter(
      ([recordKey, record]) =>
        !deviceRecordsByKey[recordKey] && canRead(record) && !isHidden(recordsByKey, record),
    ),
  };
}
