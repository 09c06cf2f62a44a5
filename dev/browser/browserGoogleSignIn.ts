import type { GoogleIdentity, GoogleSignIn } from '../../src/services/GoogleSignIn';

declare const apiUrl: string;

/** The preview tools and the browser tests choose the account through `googleAccount` in local storage. */
async function fetchCredentials(): Promise<GoogleIdentity & { serverAuthCode: string }> {
  const query = new URLSearchParams({ email: window.localStorage.getItem('googleAccount') ?? '' });
  const response = await fetch(`${apiUrl}/dev/google-credentials?${query}`, { method: 'POST' });
  return response.json();
}

/** Signs in to the fake Google server without an account chooser. */
export function createBrowserGoogleSignIn(): GoogleSignIn {
  return {
    isSupported: true,
    requestIdentity: fetchCredentials,
    requestCalendarCode: async () => (await fetchCredentials()).serverAuthCode,
  };
}
