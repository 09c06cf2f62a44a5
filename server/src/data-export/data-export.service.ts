import { Readable } from 'node:stream';
import { Inject, Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { ENTITY_TYPES } from '../domain/entity-types.js';
import { listImageIds } from '../domain/note-content.js';
import type { Event } from '../events/events.dto.js';
import { MEDIA_STORAGE, type MediaStorage } from '../media/media-storage.js';
import type { Media } from '../media/media.dto.js';
import { MediaRepository } from '../media/media.repository.js';
import { openFileIfExists } from '../media/open-file-if-exists.js';
import type { Note } from '../notes/notes.dto.js';
import type { Project } from '../projects/projects.dto.js';
import { ArchiveDirectory } from './archive-directory.js';
import { ExportedRecordsRepository } from './exported-records.repository.js';
import { formatCalendar } from './format-calendar.js';
import { formatNote } from './format-note.js';
import type { ZipEntry } from './write-zip.js';

@Injectable()
export class DataExportService {
  constructor(
    private readonly database: Database,
    private readonly repository: ExportedRecordsRepository,
    private readonly mediaRepository: MediaRepository,
    @Inject(MEDIA_STORAGE) private readonly storage: MediaStorage,
  ) {}

  async *generateEntries(userId: string): AsyncGenerator<ZipEntry> {
    for (const entityType of ENTITY_TYPES) {
      const records = this.repository.readRecords(userId, entityType);
      yield buildTextEntry(`records/${entityType}.json`, formatJsonArray(records));
    }
    yield buildTextEntry(
      'calendar.ics',
      formatCalendar(this.repository.readRecords<Event>(userId, 'event')),
    );

    const mediaDirectory = new ArchiveDirectory('media');
    for await (const media of this.repository.readRecords<Media>(userId, 'media')) {
      addUploadedMedia(mediaDirectory, media);
    }
    yield* this.generateNoteEntries(userId, mediaDirectory);
    yield* this.generateMediaEntries(mediaDirectory);
  }

  /** Adds the notes' images to `mediaDirectory`, since collaborators may own them. */
  private async *generateNoteEntries(
    userId: string,
    mediaDirectory: ArchiveDirectory,
  ): AsyncGenerator<ZipEntry> {
    const notesDirectory = new ArchiveDirectory('notes');
    for await (const note of this.readLiveNotes(userId)) {
      const images = await this.mediaRepository.findReadableByIds(
        this.database,
        userId,
        listImageIds(note.blocks),
      );
      images.forEach(image => addUploadedMedia(mediaDirectory, image));
      const path = notesDirectory.assignPath(note.id, `${note.title.trim() || note.id}.md`);
      yield buildTextEntry(path, formatNote(note, mediaDirectory.pathsById));
    }
  }

  private async *readLiveNotes(userId: string): AsyncGenerator<Note> {
    const deletedProjectIds = new Set<string | null>();
    for await (const project of this.repository.readRecords<Project>(userId, 'project')) {
      if (project.deletedAt !== null) {
        deletedProjectIds.add(project.id);
      }
    }
    for await (const note of this.repository.readRecords<Note>(userId, 'note')) {
      if (note.deletedAt === null && !deletedProjectIds.has(note.projectId)) {
        yield note;
      }
    }
  }

  /** Ends with a map from media ids to paths, which has null for a file that no longer exists. */
  private async *generateMediaEntries(mediaDirectory: ArchiveDirectory): AsyncGenerator<ZipEntry> {
    const writtenPathsById: Record<string, string | null> = {};
    for (const [id, path] of mediaDirectory.pathsById) {
      const location = await this.mediaRepository.findFileLocation(this.database, id);
      const content = location && (await openFileIfExists(this.storage, location));
      writtenPathsById[id] = content ? path : null;
      if (content) {
        yield { path, content, isCompressed: true };
      }
    }
    yield buildTextEntry('media-paths.json', JSON.stringify(writtenPathsById, null, 2));
  }
}

function addUploadedMedia(directory: ArchiveDirectory, { id, fileName, uploadedAt }: Media): void {
  if (uploadedAt !== null && !directory.pathsById.has(id)) {
    directory.assignPath(id, fileName);
  }
}

function buildTextEntry(path: string, text: string | AsyncIterable<string>): ZipEntry {
  return { path, content: Readable.from(text, { objectMode: false }) };
}

async function* formatJsonArray(items: AsyncIterable<object>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const item of items) {
    yield `${separator}\n${JSON.stringify(item)}`;
    separator = ',';
  }
  yield '\n]\n';
}
