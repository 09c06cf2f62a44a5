import { randomUUID } from 'node:crypto';
import { FakeCalendar } from './fake-calendar.js';

export const CALENDAR_SCOPE = 'https://www.googleapis.com/auth/calendar.events.owned';

interface ScriptedCalendarReply {
  /** The reply applies to the next Calendar request with this HTTP method. */
  method: string;
  /** Answers with this error instead of handling the request. */
  error?: { status: number; reason: string };
  beforeHandling?: () => unknown;
  /** Runs after the request took effect, while its response is held back. */
  beforeResponding?: () => unknown;
  /** Closes the connection after the request took effect. */
  isResponseLost?: boolean;
}

export class FakeGoogleAccount {
  readonly subject = randomUUID();
  readonly calendar = new FakeCalendar();
  readonly requests: { method: string; query: object }[] = [];
  readonly scriptedReplies: ScriptedCalendarReply[] = [];
  readonly authorizationCodes = new Set<string>();
  readonly refreshTokens = new Set<string>();
  readonly accessTokens = new Set<string>();
  grantedScopes = ['openid', 'email', CALENDAR_SCOPE];
  /** Google returns a refresh token only after a consent screen. */
  showsConsentScreen = true;

  constructor(readonly email: string) {}

  issueToken(kind: 'authorizationCodes' | 'refreshTokens' | 'accessTokens'): string {
    const token = randomUUID();
    this[kind].add(token);
    return token;
  }

  revokeGrant(): void {
    this.refreshTokens.clear();
    this.accessTokens.clear();
  }

  takeScriptedReply(method: string): ScriptedCalendarReply | undefined {
    const index = this.scriptedReplies.findIndex(reply => reply.method === method);
    return index === -1 ? undefined : this.scriptedReplies.splice(index, 1)[0];
  }
}

export type FindAccount = (
  predicate: (account: FakeGoogleAccount) => boolean,
) => FakeGoogleAccount | undefined;
