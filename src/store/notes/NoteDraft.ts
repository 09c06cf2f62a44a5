import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Note } from '../../api/types';
import { buildTextBlock, isNoteEmpty, type NoteContent } from '../../domain/notes/blocks';
import type { UndoStep } from '../../domain/notes/undoHistory';
import type { WorkspaceStore } from '../workspaceStore';
import { autosaveNote, buildBlockFields, createNote, discardNoteIfEmpty } from './noteActions';

const SAVE_INTERVAL_MS = 300;

interface NoteDraftState extends NoteContent {
  undoSteps: UndoStep[];
}

/**
 * The content of an open note. It holds an edit for at most SAVE_INTERVAL_MS, so that a keystroke
 * does not write the whole note to storage. Without an unsaved edit it follows the workspace.
 */
export class NoteDraft {
  readonly state: StoreApi<NoteDraftState>;
  /** The record that the content was loaded from or last saved as. Undefined until the note is created. */
  private baseNote?: Note;
  private unsavedChanges: Partial<NoteContent> | null = null;
  private saveTimer?: ReturnType<typeof setTimeout>;
  private hasWritten = false;

  constructor(
    private readonly store: WorkspaceStore,
    readonly noteId: string,
    private readonly newNoteProjectId: string | null,
  ) {
    this.baseNote = this.getStoredNote();
    this.state = createStore(() => buildState(this.baseNote));
  }

  /** Returns a function that saves, discards a note that was left empty and stops following. */
  followWorkspace(): () => void {
    this.loadRemoteEdit();
    const unsubscribe = this.store.subscribe(() => this.loadRemoteEdit());
    return () => {
      unsubscribe();
      this.saveNow();
      if (this.hasWritten) {
        discardNoteIfEmpty(this.store, this.noteId);
      }
    };
  }

  changeContent({ title, blocks }: Partial<NoteContent>, undoSteps: UndoStep[]): void {
    const current = this.state.getState();
    const changes = {
      ...(title !== undefined && title !== current.title && { title }),
      ...(blocks !== undefined && blocks !== current.blocks && { blocks }),
    };
    this.unsavedChanges = { ...this.unsavedChanges, ...changes };
    this.saveTimer ??= setTimeout(() => this.saveNow(), SAVE_INTERVAL_MS);
    this.state.setState({ ...changes, undoSteps });
  }

  /** An empty new note is created only with `isRecordRequired`, for an action that refers to it. */
  saveNow({ isRecordRequired = false } = {}): void {
    const { store, noteId, baseNote, unsavedChanges } = this;
    const { title, blocks } = this.state.getState();
    if (baseNote && unsavedChanges) {
      const blockFields = unsavedChanges.blocks && buildBlockFields(blocks, baseNote.versionId);
      autosaveNote(store, noteId, { ...unsavedChanges, ...blockFields });
      // Collapsing autosaves replaces the new versionId, so it is read back.
      const { versionId } = (blockFields && this.getStoredNote()) ?? baseNote;
      this.baseNote = { ...baseNote, title, versionId };
      this.hasWritten = true;
    } else if (!baseNote && (isRecordRequired || !isNoteEmpty({ title, blocks }))) {
      createNote(store, noteId, { title, blocks, projectId: this.newNoteProjectId });
      this.baseNote = this.getStoredNote();
      this.hasWritten = true;
    }
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
    this.unsavedChanges = null;
    this.loadRemoteEdit();
  }

  /** Clears the undo history, because its steps would revert the remote edit. */
  private loadRemoteEdit(): void {
    const { baseNote } = this;
    const note = this.getStoredNote();
    if (!baseNote || !note || this.unsavedChanges) {
      return;
    }
    this.baseNote = note;
    if (note.versionId !== baseNote.versionId) {
      this.state.setState(buildState(note));
    } else if (note.title !== baseNote.title) {
      this.state.setState({ title: note.title, undoSteps: [] });
    }
  }

  private getStoredNote(): Note | undefined {
    return this.store.getState().records.note.get(this.noteId);
  }
}

function buildState(note: Note | undefined): NoteDraftState {
  return {
    title: note?.title ?? '',
    blocks: note?.blocks.length ? note.blocks : [buildTextBlock()],
    undoSteps: [],
  };
}
