export interface GoogleIdentity {
  email: string;
  idToken: string;
}

/** Google's account chooser. `webClientId` is the server's OAuth client. A null result means that the user cancelled. */
export interface GoogleSignIn {
  /** False in a build that has no OAuth client for this platform. */
  readonly isSupported: boolean;
  requestIdentity: (webClientId: string) => Promise<GoogleIdentity | null>;
  /** Asks for calendar access, and returns a one-time code that the server exchanges for tokens. */
  requestCalendarCode: (webClientId: string) => Promise<string | null>;
}
