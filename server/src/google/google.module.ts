import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { EventsModule } from '../events/events.module.js';
import { GoogleCalendarPullService } from './google-calendar-pull.service.js';
import { GoogleCalendarPushService } from './google-calendar-push.service.js';
import { GoogleCalendarGateway } from './google-calendar.gateway.js';
import { GoogleConnectionsController } from './google-connections.controller.js';
import { GoogleConnectionsRepository } from './google-connections.repository.js';
import { GoogleConnectionsService } from './google-connections.service.js';
import { GoogleEventLinksRepository } from './google-event-links.repository.js';
import { GoogleEventMerger } from './google-event.merger.js';
import { GoogleIdTokenVerifier } from './google-id-token.verifier.js';
import { GoogleIdentitiesRepository } from './google-identities.repository.js';
import { GoogleListingImporter } from './google-listing.importer.js';
import { GoogleOAuthAdapter } from './google-oauth.adapter.js';
import { GoogleSignInController } from './google-sign-in.controller.js';
import { GoogleSignInService } from './google-sign-in.service.js';
import { GoogleTokenCipher } from './google-token.cipher.js';

@Module({
  imports: [AuthModule, EventsModule],
  controllers: [GoogleSignInController, GoogleConnectionsController],
  providers: [
    GoogleCalendarGateway,
    GoogleCalendarPullService,
    GoogleCalendarPushService,
    GoogleConnectionsRepository,
    GoogleConnectionsService,
    GoogleEventLinksRepository,
    GoogleEventMerger,
    GoogleIdentitiesRepository,
    GoogleIdTokenVerifier,
    GoogleListingImporter,
    GoogleOAuthAdapter,
    GoogleSignInService,
    GoogleTokenCipher,
  ],
  exports: [GoogleConnectionsRepository, GoogleCalendarPullService],
})
export class GoogleModule {}
