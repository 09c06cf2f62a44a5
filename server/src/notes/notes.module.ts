// SCAFFOLD
import { Module } from '@nestjs/common';
import { NotesRepository } from './notes.repository.js';
import { NotesService } from './notes.service.js';
import { NoteVersionsRepository } from './note-versions.repository.js';
@Module({
  providers: [NotesRepository, NotesService, NoteVersionsRepository],
  exports: [NotesRepository, NotesService, NoteVersionsRepository],
})
export class NotesModule {}
