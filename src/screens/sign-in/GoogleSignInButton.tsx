import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/ApiError';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { GoogleIdentity } from '../../services/GoogleSignIn';
import { useSignInApi } from './useSignInApi';

interface GoogleSignInButtonProps {
  webClientId: string;
  /** Called when the server has sent a code to confirm the Google account's address. */
  onCodeSent: (identity: GoogleIdentity) => void;
}

/** Renders nothing unless this build supports Google. */
export function GoogleSignInButton({
  webClientId,
  onCodeSent,
}: GoogleSignInButtonProps): ReactNode {
  const { t } = useTranslation();
  const { googleSignIn } = useServices();
  const { signInWithGoogle } = useSignInApi();

  const requestSession = async (signal: AbortSignal): Promise<void> => {
    const identity = await googleSignIn.requestIdentity(webClientId);
    if (!identity) {
      return;
    }
    try {
      await signInWithGoogle({ idToken: identity.idToken }, signal);
    } catch (error) {
      if (getErrorCode(error) !== 'email_confirmation_required') {
        throw error;
      }
      onCodeSent(identity);
    }
  };
  // An error of Google's SDK has code internal_error, and a refused ID token has unauthorized.
  const signIn = useAsyncAction(requestSession, {
    internal_error: t('google.signInFailed'),
    unauthorized: t('google.signInFailed'),
  });

  if (!googleSignIn.isSupported) {
    return null;
  }
  return (
    <>
      <Button
        label={t('google.signIn')}
        icon="google"
        variant="secondary"
        isLoading={signIn.isRunning}
        onPress={signIn.run}
      />
      <ErrorText message={signIn.errorMessage} align="center" />
    </>
  );
}
