// SCAFFOLD
import { Module } from '@nestjs/common';
import { GoogleCalendarPullService } from './google-calendar-pull.service.js';
import { GoogleConnectionsRepository } from './google-connections.repository.js';

@Module({
  providers: [GoogleConnectionsRepository, GoogleCalendarPullService],
  exports: [GoogleConnectionsRepository, GoogleCalendarPullService],
})
export class GoogleModule {}
