import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { ApiError } from '../../common/api-error.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import { createTextSchema, instantSchema } from '../../common/schemas.js';
import { SortOrder } from '../../common/sort-order.js';
import { Database } from '../../database/database.js';
import {
  findExceededLimit,
  getNoteMarkdown,
  MAX_NOTE_BLOCK_COUNT,
  MAX_NOTE_KB,
  parseNoteText,
} from '../../domain/note-content.js';
import { type Note, noteQuerySchema, noteSchema } from '../../notes/notes.dto.js';
import { NotesService } from '../../notes/notes.service.js';
import { buildWrite } from '../../records/record-write.js';
import { defineTool, type McpTool } from '../define-tool.js';
import {
  fitPage,
  getTextPart,
  nextTextOffsetSchema,
  pageInputShape,
  textInputShape,
} from './paging.js';

const LAST_EDIT_ORDER = new SortOrder<Note>('DESC', [
  { expression: 'updated_at', getValue: note => note.updatedAt, valueSchema: instantSchema },
]);

const noteItemSchema = noteSchema
  .pick({ id: true, projectId: true, title: true, updatedAt: true })
  .extend({ text: z.string().describe('Markdown'), nextTextOffset: nextTextOffsetSchema });
type NoteItem = z.infer<typeof noteItemSchema>;

const LIST_NOTES = {
  name: 'list_notes',
  title: 'List notes',
  description:
    "Lists the user's own and shared notes, most recently edited first, each with the beginning of its text. Pass id to read a note. To find a note by its words, use search_knowledge.",
  effect: 'read',
  inputSchema: z.strictObject({ ...noteQuerySchema.shape, ...pageInputShape, ...textInputShape }),
  outputSchema: createPageSchema(noteItemSchema),
} as const;

const CREATE_NOTE = {
  name: 'create_note',
  title: 'Create a note',
  description:
    "Creates a note. A note in a shared project is visible to the project's members. Each call creates another note.",
  effect: 'create',
  inputSchema: z.strictObject({
    title: noteSchema.shape.title.trim().min(1),
    text: createTextSchema(MAX_NOTE_KB * 1024)
      .default('')
      .describe(
        'One paragraph per line. "# " starts a heading, "- [ ] " or "- [x] " a checklist item. Other Markdown is shown as typed',
      ),
    projectId: noteSchema.shape.projectId.optional().describe('From list_projects'),
  }),
  outputSchema: z.object({ note: noteItemSchema }),
} as const;

@Injectable()
export class NoteTools {
  constructor(
    private readonly database: Database,
    private readonly notesService: NotesService,
  ) {}

  defineTools(): McpTool[] {
    return [
      defineTool(LIST_NOTES, (user, input) => this.listNotes(user.id, input)),
      defineTool(CREATE_NOTE, (user, input) => this.createNote(user.id, input)),
    ];
  }

  private async listNotes(
    userId: string,
    { id, textOffset, ...query }: z.infer<typeof LIST_NOTES.inputSchema>,
  ): Promise<Page<NoteItem>> {
    if (id) {
      const note = await this.notesService.requireLiveNote(this.database, userId, id, 'viewer');
      return { items: [toNoteItem(note, textOffset)], nextCursor: null };
    }
    const page = await this.notesService.listNotes(userId, query, LAST_EDIT_ORDER);
    return fitPage(page, toNoteItem, LAST_EDIT_ORDER);
  }

  private async createNote(
    userId: string,
    { text, ...fields }: z.infer<typeof CREATE_NOTE.inputSchema>,
  ): Promise<{ note: NoteItem }> {
    const blocks = parseNoteText(text);
    if (findExceededLimit(blocks)) {
      throw new ApiError(
        'validation_failed',
        `text must not exceed ${MAX_NOTE_BLOCK_COUNT} lines or ${MAX_NOTE_KB} KB. Split it into several notes`,
      );
    }
    const note = await this.database.runTransaction(transaction =>
      this.notesService.upsertNote(
        transaction,
        userId,
        buildWrite(randomUUID(), { ...fields, blocks }),
      ),
    );
    return { note: toNoteItem(note) };
  }
}

function toNoteItem(note: Note, textOffset?: number): NoteItem {
  return noteItemSchema.parse({
    ...note,
    ...getTextPart(getNoteMarkdown(note.blocks), textOffset),
  });
}
