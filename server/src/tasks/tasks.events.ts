import type { Task } from './tasks.dto.js';

/** Published for every saved task, including the subtasks and successors that a write affects. */
export class TaskSavedEvent {
  constructor(
    readonly task: Task,
    /** Undefined for a new task. */
    readonly previousTask: Task | undefined,
    readonly actorId: string,
  ) {}
}

export class TasksPurgedEvent {
  constructor(readonly taskIds: string[]) {}
}
