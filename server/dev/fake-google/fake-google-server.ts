import { once } from 'node:events';
import { createServer } from 'node:http';
import express, { type Express, type Request, type Response } from 'express';
import {
  exportJWK,
  generateKeyPair,
  type GenerateKeyPairResult,
  type JWTPayload,
  SignJWT,
} from 'jose';
import { listenOnLoopback } from '../loopback.js';
import { createCalendarRouter } from './calendar-routes.js';
import { FakeGoogleAccount, type FindAccount } from './fake-google-account.js';

const WEB_CLIENT_ID = 'fake-web-client';
const CLIENT_SECRET = 'fake-client-secret';
const TOKEN_LIFETIME_SEC = 3600;
const KEY_HEADER = { alg: 'RS256', kid: 'fake-key' };
/** Accounts at this domain are Google Workspace accounts, so their ID tokens have an `hd` claim. */
const WORKSPACE_DOMAIN = 'daykeel.test';

/** Speaks Google's OpenID, OAuth and Calendar protocols on loopback, and keeps accounts in memory. */
export class FakeGoogleServer {
  /** Makes the OAuth endpoints answer 503. */
  isOAuthUnavailable = false;
  /** An OAuth request is held back until the returned promise resolves. */
  beforeOAuthHandling?: () => unknown;

  private readonly accountsByEmail = new Map<string, FakeGoogleAccount>();
  private readonly findAccount: FindAccount = predicate =>
    [...this.accountsByEmail.values()].find(predicate);
  private readonly httpServer = createServer(this.createApp());
  private keyPair?: Promise<GenerateKeyPairResult>;

  /** Returns the settings that point the server at this fake. */
  async start(): Promise<NodeJS.ProcessEnv> {
    const url = `http://127.0.0.1:${await listenOnLoopback(this.httpServer)}`;
    return {
      GOOGLE_CLIENT_IDS: `${WEB_CLIENT_ID},fake-ios-client`,
      GOOGLE_CLIENT_SECRET: CLIENT_SECRET,
      GOOGLE_API_URL: url,
      GOOGLE_OAUTH_URL: url,
    };
  }

  async stop(): Promise<void> {
    this.httpServer.closeAllConnections();
    await once(this.httpServer.close(), 'close');
  }

  /** Creates the account on first use. */
  getAccount(email: string): FakeGoogleAccount {
    const account = this.accountsByEmail.get(email) ?? new FakeGoogleAccount(email);
    this.accountsByEmail.set(email, account);
    return account;
  }

  async issueIdToken(account: FakeGoogleAccount, claimOverrides: JWTPayload = {}): Promise<string> {
    const claims = {
      iss: 'https://accounts.google.com',
      aud: WEB_CLIENT_ID,
      sub: account.subject,
      exp: Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SEC,
      email: account.email,
      email_verified: true,
      hd: account.email.endsWith(`@${WORKSPACE_DOMAIN}`) ? WORKSPACE_DOMAIN : undefined,
      ...claimOverrides,
    };
    const { privateKey } = await this.getKeyPair();
    return new SignJWT(claims).setProtectedHeader(KEY_HEADER).sign(privateKey);
  }

  // Generating an RSA key is slow, and most tests never need one.
  private getKeyPair(): Promise<GenerateKeyPairResult> {
    this.keyPair ??= generateKeyPair(KEY_HEADER.alg);
    return this.keyPair;
  }

  private createApp(): Express {
    const app = express();
    app.use('/calendar/v3/calendars/primary/events', createCalendarRouter(this.findAccount));
    app.use(express.urlencoded(), async (_request, response, next) => {
      await this.beforeOAuthHandling?.();
      return this.isOAuthUnavailable ? response.sendStatus(503) : next();
    });
    app.get('/oauth2/v3/certs', async (_request, response) => {
      const { publicKey } = await this.getKeyPair();
      response.json({ keys: [{ ...(await exportJWK(publicKey)), ...KEY_HEADER, use: 'sig' }] });
    });
    app.post('/token', (request, response) => this.answerTokenRequest(request, response));
    app.post('/revoke', (request, response) => {
      const token = request.query.token ?? request.body?.token;
      const account = this.findAccount(({ refreshTokens }) => refreshTokens.has(token));
      account?.revokeGrant();
      response.status(account ? 200 : 400).json(account ? {} : { error: 'invalid_token' });
    });
    return app;
  }

  private async answerTokenRequest({ body }: Request, response: Response): Promise<void> {
    if (body.client_id !== WEB_CLIENT_ID || body.client_secret !== CLIENT_SECRET) {
      response.status(401).json({ error: 'invalid_client' });
      return;
    }
    const isCodeExchange = body.grant_type === 'authorization_code';
    const account = this.findAccount(({ authorizationCodes, refreshTokens }) =>
      isCodeExchange ? authorizationCodes.has(body.code) : refreshTokens.has(body.refresh_token),
    );
    if (!account) {
      response.status(400).json({ error: 'invalid_grant' });
      return;
    }
    account.authorizationCodes.delete(body.code);
    const hasRefreshToken = isCodeExchange && account.showsConsentScreen;
    response.json({
      token_type: 'Bearer',
      access_token: account.issueToken('accessTokens'),
      refresh_token: hasRefreshToken ? account.issueToken('refreshTokens') : undefined,
      id_token: await this.issueIdToken(account),
      expires_in: TOKEN_LIFETIME_SEC,
      scope: account.grantedScopes.join(' '),
    });
  }
}
