import type { EntityType } from '../../server/src/domain/entity-types';
import type { Capabilities, Mutation, Schemas, User } from '../../src/api/types';
import { applyMutation } from '../../src/store/applyMutation';
import { createEmptyTables, type EntityRecord, TablesDraft } from '../../src/store/records';

export const FAKE_SERVER_URL = 'https://api.daykeel.test';

interface FakeRequest {
  /** The method and path, such as `POST /sync`. */
  route: string;
  body: unknown;
}

type ReplyHandler = (request: FakeRequest) => Response | Promise<Response>;

export function buildProblemResponse(
  status: number,
  code: Schemas['Problem']['code'],
  extensions?: object,
): Response {
  return Response.json({ title: code, status, code, detail: code, ...extensions }, { status });
}

/** An in-memory API for Jest. It stores and returns records and takes scripted replies, and validates nothing. */
export class FakeApi {
  readonly requests: FakeRequest[] = [];
  capabilities: Capabilities = {
    ai: true,
    embeddings: true,
    transcription: true,
    googleSignIn: false,
    googleCalendar: false,
    googleWebClientId: null,
    upgradeUrl: null,
    privacyPolicyUrl: null,
  };
  /** The server-only fields that a record gets when the app creates it. */
  readonly serverFieldDefaults: Partial<Record<EntityType, object>> = {};
  /** Return a code to reject the mutation. */
  getRejectionCode?: (mutation: Mutation) => Schemas['Problem']['code'] | undefined;

  private readonly changesByKey = new Map<string, Schemas['Change']>();
  private readonly handlersByRoute = new Map<string, ReplyHandler>();
  private readonly changeListeners = new Set<() => void>();
  private epoch = 1;
  private lastSequence = 0;

  constructor(readonly user: User) {
    this.setRecord('user', user);
  }

  /** Stores a record as if another device had written it. */
  setRecord(entityType: EntityType, record: EntityRecord): void {
    this.recordChange(entityType, record.id, record);
  }

  removeRecord(entityType: EntityType, entityId: string): void {
    this.recordChange(entityType, entityId, null);
  }

  listRecords<Type extends EntityType>(entityType: Type): EntityRecord<Type>[] {
    const changes = [...this.changesByKey.values()].filter(
      change => change.entityType === entityType,
    );
    return changes.flatMap(change => change.record ?? []) as EntityRecord<Type>[];
  }

  listRequests(route: string): FakeRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  /** Answers `route` with `handler` until the returned function is called. */
  scriptReply(route: string, handler: ReplyHandler): () => void {
    this.handlersByRoute.set(route, handler);
    return () => this.handlersByRoute.delete(route);
  }

  /** Simulates restoring a backup that holds only the account. */
  restoreEmptyBackup(): void {
    this.epoch++;
    this.lastSequence = 0;
    this.changesByKey.clear();
    this.setRecord('user', this.user);
  }

  /** Stands in for the global `fetch`. */
  readonly fetch = async (request: Request): Promise<Response> => {
    const url = new URL(request.url);
    const fakeRequest = {
      route: `${request.method} ${url.pathname}`,
      body: JSON.parse((await request.text()) || 'null'),
    };
    this.requests.push(fakeRequest);
    const handler = this.handlersByRoute.get(fakeRequest.route);
    if (handler) {
      return handler(fakeRequest);
    }
    switch (fakeRequest.route) {
      case 'GET /capabilities':
        return Response.json(this.capabilities);
      case 'POST /auth/code':
      case 'POST /auth/sign-out':
        return new Response(null, { status: 204 });
      case 'POST /auth/verify':
        return Response.json({ token: `token-${this.requests.length}`, user: this.user });
      case 'POST /sync':
        return this.answerPush(fakeRequest.body);
      case 'GET /sync':
        return Response.json(await this.readChanges(url.searchParams, request.signal));
      default:
        return buildProblemResponse(404, 'not_found');
    }
  };

  private recordChange(
    entityType: EntityType,
    entityId: string,
    record: EntityRecord | null,
  ): void {
    this.changesByKey.set(`${entityType}:${entityId}`, {
      entityType,
      entityId,
      record,
      sequence: ++this.lastSequence,
    });
    this.changeListeners.forEach(listener => listener());
    this.changeListeners.clear();
  }

  private answerPush({ mutations, cursor }: { mutations: Mutation[]; cursor?: string }): Response {
    if (cursor !== undefined && !cursor.startsWith(`${this.epoch}.`)) {
      return buildProblemResponse(409, 'invalid_state');
    }
    const initialSequence = this.lastSequence;
    const results = mutations.map(mutation => this.storeMutation(mutation));
    const sideEffects = [...this.changesByKey.values()].filter(
      ({ entityId, sequence }) =>
        sequence > initialSequence && !mutations.some(mutation => mutation.entityId === entityId),
    );
    return Response.json({ results, sideEffects });
  }

  /** Confirms the app's own prediction of the mutation, so the fake needs no rules of its own. */
  private storeMutation(mutation: Mutation): Schemas['MutationResult'] {
    const { id, entityType, entityId } = mutation;
    const code = this.getRejectionCode?.(mutation);
    if (!code) {
      const draft = new TablesDraft(createEmptyTables());
      this.listRecords(entityType).forEach(record =>
        draft.setRecord(entityType, record.id, record),
      );
      const previousRecords = new Map<string, EntityRecord>(draft.tables[entityType]);
      const localFields = previousRecords.has(entityId)
        ? undefined
        : this.serverFieldDefaults[entityType];
      applyMutation(draft, { mutation, localFields }, this.user.id);
      for (const recordId of new Set([
        ...previousRecords.keys(),
        ...draft.tables[entityType].keys(),
      ])) {
        const record = draft.tables[entityType].get(recordId);
        if (record !== previousRecords.get(recordId)) {
          this.recordChange(entityType, recordId, record ?? null);
        }
      }
    }
    const { record = null, sequence = 0 } =
      this.changesByKey.get(`${entityType}:${entityId}`) ?? {};
    return { id, status: code ? 'rejected' : 'applied', code, record, sequence };
  }

  private async readChanges(
    query: URLSearchParams,
    signal: AbortSignal,
  ): Promise<Schemas['ChangePage']> {
    const [epoch = this.epoch, sequence = 0] = query.get('since')?.split('.').map(Number) ?? [];
    if (
      Number(query.get('timeoutSec')) > 0 &&
      epoch === this.epoch &&
      sequence === this.lastSequence
    ) {
      await new Promise<void>((resolve, reject) => {
        signal.throwIfAborted();
        signal.addEventListener('abort', reject);
        this.changeListeners.add(resolve);
      });
    }
    const isReset = epoch !== this.epoch;
    const changes = [...this.changesByKey.values()].filter(
      change => isReset || change.sequence > sequence,
    );
    return { changes, cursor: `${this.epoch}.${this.lastSequence}`, hasMore: false, isReset };
  }
}
