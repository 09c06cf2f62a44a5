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

type EndReason = 'userRequest' | 'sessionExpired' | 'accountDeleted';

interface SessionState {
  session: Session | null;
  /** Set from the end of a session until the next sign-in or launch. */
  endedSession?: { email: string; reason: EndReason };
}

interface SessionContextValue extends SessionState {
  startSession: (session: Session) => Promise<void>;
  /** Returns to sign-in. It does not remove the user's data from the device. */
  endSession: (reason: EndReason) => Promise<void>;
}

const SessionContext = createContext<SessionContextValue | null>(null);

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const { secureStorage } = useServices();
  const [state, setState] = useState<SessionState>();

  useEffect(() => {
    secureStorage
      .getSecret()
      .then(secret => setState({ session: JSON.parse(secret ?? 'null') }))
      // An unreadable secret, for example after the Keystore was reset, requires a new sign-in.
      .catch(() => setState({ session: null }));
  }, [secureStorage]);

  const startSession = useCallback(
    async (session: Session) => {
      await secureStorage.setSecret(JSON.stringify(session));
      setState({ session });
    },
    [secureStorage],
  );
  const endSession = useCallback(
    async (reason: EndReason) => {
      // The first reason stays: requests that were in flight at a sign-out then fail with 401.
      setState(current =>
        current?.session
          ? { session: null, endedSession: { email: current.session.user.email, reason } }
          : current,
      );
      await secureStorage.removeSecret();
    },
    [secureStorage],
  );
  const value = useMemo(
    () => state && { ...state, startSession, endSession },
    [state, startSession, endSession],
  );

  return value ? <SessionContext value={value}>{children}</SessionContext> : <LaunchScreen />;
}

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, 'SessionProvider');
}
