import { Module } from '@nestjs/common';
import { SharesRepository } from './shares.repository.js';

@Module({ providers: [SharesRepository], exports: [SharesRepository] })
export class SharesModule {}
