import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import type { Session } from '../api/types';
import { LaunchScreen } from '../components/LaunchScreen';
import { useRequiredContext } from '../utils/useRequiredContext';
import { useServices } from './ServicesContext';

interface SessionContextValue {
  session: Session | null;
  startSession: (session: Session) => Promise<void>;
  /** Returns to sign-in. It does not remove the user's data from the device. */
  endSession: () => Promise<void>;
}

const SessionContext = createContext<SessionContextValue | null>(null);

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const { secureStorage } = useServices();
  const [session, setSession] = useState<Session | null>();

  useEffect(() => {
    secureStorage
      .getSecret()
      .then(secret => setSession(JSON.parse(secret ?? 'null')))
      // An unreadable secret, for example after the Keystore was reset, requires a new sign-in.
      .catch(() => setSession(null));
  }, [secureStorage]);

  const startSession = useCallback(
    async (newSession: Session) => {
      await secureStorage.setSecret(JSON.stringify(newSession));
      setSession(newSession);
    },
    [secureStorage],
  );
  const endSession = useCallback(async () => {
    setSession(null);
    await secureStorage.removeSecret();
  }, [secureStorage]);
  const value = useMemo(
    () => ({ session: session ?? null, startSession, endSession }),
    [session, startSession, endSession],
  );

  return session === undefined ? (
    <LaunchScreen />
  ) : (
    <SessionContext value={value}>{children}</SessionContext>
  );
}

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, 'SessionProvider');
}
