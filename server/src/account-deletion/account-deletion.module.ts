import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module.js';
import { MediaModule } from '../media/media.module.js';
import { AccountDeletionController } from './account-deletion.controller.js';
import { AccountDeletionRepository } from './account-deletion.repository.js';
import { AccountDeletionService } from './account-deletion.service.js';

@Module({
  imports: [AccountModule, MediaModule],
  controllers: [AccountDeletionController],
  providers: [AccountDeletionService, AccountDeletionRepository],
})
export class AccountDeletionModule {}
