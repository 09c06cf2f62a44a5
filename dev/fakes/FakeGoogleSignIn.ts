import type { GoogleIdentity, GoogleSignIn } from '../../src/services/GoogleSignIn';

export class FakeGoogleSignIn implements GoogleSignIn {
  isSupported = true;
  /** Simulates a user who closes the account chooser. */
  isCancelling = false;

  async requestIdentity(webClientId: string): Promise<GoogleIdentity | null> {
    return this.isCancelling
      ? null
      : { email: 'ada@example.test', idToken: `id-token-for-${webClientId}` };
  }

  async requestCalendarCode(webClientId: string): Promise<string | null> {
    return this.isCancelling ? null : `code-for-${webClientId}`;
  }
}
