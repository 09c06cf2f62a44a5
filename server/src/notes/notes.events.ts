import type { Note } from './notes.dto.js';

export class NoteSavedEvent {
  constructor(
    readonly note: Note,
    /** Undefined for a new note. */
    readonly previousNote: Note | undefined,
    readonly actorId: string,
  ) {}
}

/** Published before the notes' rows are deleted, so that handlers can purge or detach their records. */
export class NotesPurgingEvent {
  constructor(readonly noteIds: string[]) {}
}
