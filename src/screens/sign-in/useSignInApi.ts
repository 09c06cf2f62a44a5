import { ApiClient } from '../../api/ApiClient';
import { usePreferences } from '../../context/PreferencesProvider';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionProvider';

interface SignInApi {
  requestCode: (email: string, signal: AbortSignal) => Promise<void>;
  signInWithCode: (email: string, code: string, signal: AbortSignal) => Promise<void>;
  signInWithGoogle: (
    credentials: { idToken: string; code?: string },
    signal: AbortSignal,
  ) => Promise<void>;
}

export function useSignInApi(): SignInApi {
  const { serverUrl, locale } = usePreferences();
  const { deviceSettings } = useServices();
  const { startSession } = useSession();
  const api = new ApiClient(serverUrl);

  return {
    async requestCode(email, cancelSignal) {
      await api.sendRequest(
        (client, signal) => client.POST('/auth/code', { body: { email, locale }, signal }),
        { signal: cancelSignal },
      );
    },
    async signInWithCode(email, code, cancelSignal) {
      const body = { email, code, locale, tz: deviceSettings.getTimeZone() };
      const session = await api.sendRequest(
        (client, signal) => client.POST('/auth/verify', { body, signal }),
        { signal: cancelSignal },
      );
      await startSession({ ...session, serverUrl });
    },
    async signInWithGoogle(credentials, cancelSignal) {
      const body = { ...credentials, locale, tz: deviceSettings.getTimeZone() };
      const session = await api.sendRequest(
        (client, signal) => client.POST('/auth/google', { body, signal }),
        { signal: cancelSignal },
      );
      await startSession({ ...session, serverUrl });
    },
  };
}
