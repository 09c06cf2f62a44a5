import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/ApiError';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { GoogleIdentity } from '../../services/GoogleSignIn';
import { useGoogleWebClientId } from './useGoogleWebClientId';
import { useSignInApi } from './useSignInApi';

interface GoogleSignInButtonProps {
  /** Called when the server has sent a code to confirm the Google account's address. */
  onCodeSent: (identity: GoogleIdentity) => void;
}

/** Renders nothing unless both the chosen server and this build support Google. */
export function GoogleSignInButton({ onCodeSent }: GoogleSignInButtonProps): ReactNode {
  const { t } = useTranslation();
  const { googleSignIn } = useServices();
  const { signInWithGoogle } = useSignInApi();
  const webClientId = useGoogleWebClientId();

  const signIn = useAsyncAction(async (signal, clientId: string) => {
    const identity = await googleSignIn.requestIdentity(clientId);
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
  });

  if (!webClientId || !googleSignIn.isSupported) {
    return null;
  }
  return (
    <>
      <Button
        label={t('google.signIn')}
        icon="google"
        variant="secondary"
        isLoading={signIn.isRunning}
        onPress={() => signIn.run(webClientId)}
      />
      <ErrorText
        message={
          signIn.errorCode === 'internal_error' ? t('google.signInFailed') : signIn.errorMessage
        }
        align="center"
      />
    </>
  );
}
