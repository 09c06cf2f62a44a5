import { v4 as createUuid } from 'uuid';
import { shallow } from 'zustand/vanilla/shallow';
import { ENTITY_TYPES } from '../../server/src/domain/entity-types';
import type { Mutation, Schemas } from '../api/types';
import { groupByKey } from '../domain/collections';
import { applyPendingMutations } from '../store/applyMutation';
import {
  createEmptyTables,
  type EntityRecord,
  reuseEqualTables,
  type Tables,
  TablesDraft,
} from '../store/records';
import { extractUserText, getRecordTitle } from '../store/recordText';
import type { PersistedState, RejectedChange, WorkspaceStore } from '../store/workspaceStore';

type Change = Schemas['Change'];

interface PushOutcome {
  mutation: Mutation;
  result: Schemas['MutationResult'];
}

/**
 * Merges what the server reports into the store, and reapplies the pending mutations on top. Records
 * and tables that equal the shown ones keep their identity, so a confirmed edit renders nothing again.
 */
export class Reconciler {
  /** Push and pull responses can overtake each other, so an older state of a record is ignored. */
  private readonly sequencesByRecordKey = new Map<string, number>();

  constructor(private readonly store: WorkspaceStore) {}

  applyPulledChanges(changes: Change[], cursor: string): void {
    this.commitState({
      confirmedRecords: this.mergeChanges(this.store.getState().confirmedRecords, changes),
      cursor,
    });
  }

  /** For a server that was restored from a backup: `changes` replace the records, and lost text is kept. */
  replaceRecords(changes: Change[], cursor: string): void {
    const state = this.store.getState();
    this.sequencesByRecordKey.clear();
    const confirmedRecords = this.mergeChanges(createEmptyTables(), changes);
    const lostChanges = findLostChanges(state.confirmedRecords, confirmedRecords);
    this.commitState({
      confirmedRecords,
      cursor,
      rejectedChanges: [...state.rejectedChanges, ...lostChanges],
    });
  }

  applyPushOutcomes(outcomes: PushOutcome[], sideEffects: Change[]): void {
    const state = this.store.getState();
    const settledIds = new Set(outcomes.map(({ mutation }) => mutation.id));
    const changes = outcomes.map(
      ({ mutation: { entityType, entityId }, result: { record, sequence } }) => ({
        entityType,
        entityId,
        record,
        sequence,
      }),
    );
    this.commitState({
      // Sequence 0 means that the server has no state of the record for this user.
      confirmedRecords: this.mergeChanges(state.confirmedRecords, [
        ...changes.filter(change => change.sequence > 0),
        ...sideEffects,
      ]),
      pendingMutations: state.pendingMutations.filter(
        ({ mutation }) => !settledIds.has(mutation.id),
      ),
      rejectedChanges: [...state.rejectedChanges, ...buildRejectedChanges(outcomes, state.records)],
    });
  }

  private mergeChanges(tables: Tables, changes: Change[]): Tables {
    const { records } = this.store.getState();
    const draft = new TablesDraft(tables);
    for (const { entityType, entityId, record, sequence } of changes) {
      const recordKey = `${entityType}:${entityId}`;
      if (sequence > (this.sequencesByRecordKey.get(recordKey) ?? 0)) {
        this.sequencesByRecordKey.set(recordKey, sequence);
        const shownRecord = records[entityType].get(entityId) ?? null;
        draft.setRecord(entityType, entityId, shallow(shownRecord, record) ? shownRecord : record);
      }
    }
    return draft.tables;
  }

  private commitState(update: Partial<PersistedState>): void {
    const { records, confirmedRecords, pendingMutations, userId } = {
      ...this.store.getState(),
      ...update,
    };
    const updatedRecords = applyPendingMutations(confirmedRecords, pendingMutations, userId);
    this.store.setState({ ...update, records: reuseEqualTables(records, updatedRecords) });
  }
}

/** One entry per record, holding the latest text of its rejected mutations. */
function buildRejectedChanges(outcomes: PushOutcome[], records: Tables): RejectedChange[] {
  const rejections = outcomes.filter(({ result }) => result.status === 'rejected');
  return [...groupByKey(rejections, ({ mutation }) => mutation.entityId).values()].flatMap(group =>
    group.slice(0, 1).map(({ mutation, result }) => ({
      id: mutation.id,
      entityType: mutation.entityType,
      recordTitle: getRecordTitle(
        result.record ?? records[mutation.entityType].get(mutation.entityId),
      ),
      text: extractUserText(Object.assign({}, ...group.map(outcome => outcome.mutation.fields))),
      reason: result.code ?? 'internal_error',
      rejectedAt: new Date().toISOString(),
    })),
  );
}

function findLostChanges(localRecords: Tables, serverRecords: Tables): RejectedChange[] {
  return ENTITY_TYPES.flatMap(entityType =>
    [...localRecords[entityType].values()]
      .filter(record => isTextLost(record, serverRecords[entityType].get(record.id)))
      .map(record => ({
        id: createUuid(),
        entityType,
        recordTitle: getRecordTitle(record),
        text: extractUserText(record),
        reason: 'server_restored',
        rejectedAt: new Date().toISOString(),
      })),
  );
}

function isTextLost(localRecord: EntityRecord, serverRecord: EntityRecord | undefined): boolean {
  const getUpdatedAt = (record: EntityRecord): string =>
    'updatedAt' in record ? record.updatedAt : '';
  const text = extractUserText(localRecord);
  if (!serverRecord) {
    return text !== '';
  }
  return (
    getUpdatedAt(localRecord) > getUpdatedAt(serverRecord) && text !== extractUserText(serverRecord)
  );
}
