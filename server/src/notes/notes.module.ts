import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.js';
import { MediaModule } from '../media/media.module.js';
import { NotePurger } from './note-purger.js';
import { NoteVersionsRepository } from './note-versions.repository.js';
import { NoteWriter } from './note-writer.js';
import { NotesController } from './notes.controller.js';
import { NotesRepository } from './notes.repository.js';
import { NotesService } from './notes.service.js';

@Module({
  imports: [AccessModule, MediaModule],
  controllers: [NotesController],
  providers: [NotesService, NotesRepository, NoteVersionsRepository, NoteWriter, NotePurger],
  exports: [NotesService, NotesRepository, NoteVersionsRepository],
})
export class NotesModule {}
