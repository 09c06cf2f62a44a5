import { auth } from '@googleapis/calendar';
import { Inject, Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error.js';
import { CONFIG, type Config } from '../config/config.js';
import { GOOGLE_CALENDAR_SCOPE } from '../domain/google-scope.js';
import { getCapabilities } from '../status/get-capabilities.js';
import { isGoogleFailure, throwGoogleError } from './google-error.js';

const REQUEST_TIMEOUT_MS = 8000;

export type OAuthClient = InstanceType<typeof auth.OAuth2>;
export type GoogleTokens = OAuthClient['credentials'];

@Injectable()
export class GoogleOAuthAdapter {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  /** `timeoutMs` covers all requests of the client together. */
  createClient(tokens: GoogleTokens = {}, timeoutMs = REQUEST_TIMEOUT_MS): OAuthClient {
    const { GOOGLE_CLIENT_IDS, GOOGLE_CLIENT_SECRET, GOOGLE_OAUTH_URL } = this.config;
    if (!getCapabilities(this.config).googleCalendar) {
      throw new ApiError(
        'google_unavailable',
        'GOOGLE_CLIENT_IDS or GOOGLE_CLIENT_SECRET is not set',
      );
    }
    return new auth.OAuth2({
      clientId: GOOGLE_CLIENT_IDS[0],
      clientSecret: GOOGLE_CLIENT_SECRET,
      // A code from a phone's SDK is exchanged with an empty redirect_uri.
      redirect_uris: [''],
      credentials: tokens,
      forceRefreshOnFailure: true,
      endpoints: {
        oauth2TokenUrl: `${GOOGLE_OAUTH_URL}/token`,
        oauth2RevokeUrl: `${GOOGLE_OAUTH_URL}/revoke`,
      },
      // The job queue retries with backoff, so the SDK does not.
      transporterOptions: { signal: AbortSignal.timeout(timeoutMs), retryConfig: { retry: 0 } },
    });
  }

  /** Throws `google_access_denied` unless `serverAuthCode` is valid and grants the calendar scope. */
  async exchangeCode(serverAuthCode: string): Promise<GoogleTokens> {
    try {
      const { tokens } = await this.createClient().getToken(serverAuthCode).catch(throwGoogleError);
      if (!tokens.scope?.split(' ').includes(GOOGLE_CALENDAR_SCOPE)) {
        throw new ApiError('google_access_denied', `The grant lacks ${GOOGLE_CALENDAR_SCOPE}`);
      }
      return tokens;
    } catch (error) {
      throw isGoogleFailure(error, 'invalid_grant')
        ? new ApiError('google_access_denied', 'serverAuthCode is invalid, expired or already used')
        : error;
    }
  }

  async revokeToken(refreshToken: string): Promise<void> {
    try {
      await this.createClient().revokeToken(refreshToken).catch(throwGoogleError);
    } catch (error) {
      // Google rejects a token that is already revoked.
      if (!isGoogleFailure(error, 'rejected')) {
        throw error;
      }
    }
  }
}
