import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.js';
import { PurgeController } from './purge.controller.js';
import { PurgeService } from './purge.service.js';

@Module({ imports: [MediaModule], controllers: [PurgeController], providers: [PurgeService] })
export class PurgeModule {}
