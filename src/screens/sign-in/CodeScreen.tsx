import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SIGN_IN_CODE_LENGTH } from '../../../server/src/domain/limits';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { SignInRoutes } from '../../navigation/routes';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { SignInHeading } from './SignInHeading';
import { useSignInApi } from './useSignInApi';

export function CodeScreen({ route }: NativeStackScreenProps<SignInRoutes, 'Code'>): ReactNode {
  const { email, googleIdToken } = route.params;
  const { t } = useTranslation();
  const { requestCode, signInWithCode, signInWithGoogle } = useSignInApi();
  const [code, setCode] = useState('');
  const [sentAtMs, setSentAtMs] = useState(Date.now);

  const verification = useAsyncAction((signal, enteredCode: string) =>
    googleIdToken
      ? signInWithGoogle({ idToken: googleIdToken, code: enteredCode }, signal)
      : signInWithCode(email, enteredCode, signal),
  );
  const changeCode = (newCode: string): void => {
    if (newCode === code) {
      return;
    }
    setCode(newCode);
    if (newCode.length === SIGN_IN_CODE_LENGTH) {
      verification.run(newCode);
    } else {
      verification.cancel();
    }
  };
  const resend = useAsyncAction(async signal => {
    changeCode('');
    await requestCode(email, signal);
    setSentAtMs(Date.now());
  });

  return (
    <Screen>
      <ScreenScrollView>
        <SignInHeading title={t('signIn.codeTitle')}>
          {`${t(googleIdToken ? 'signIn.googleCodeSentTo' : 'signIn.codeSentTo')}\n`}
          <Text variant="button" color="secondaryText">
            {email}
          </Text>
        </SignInHeading>
        <CodeInput
          code={code}
          hasError={verification.errorCode === 'invalid_code'}
          onChange={changeCode}
        />
        <ErrorText message={verification.errorMessage ?? resend.errorMessage} align="center" />
        <Button
          label={t('common.continue')}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={verification.isRunning || resend.isRunning}
          onPress={() => verification.run(code)}
        />
        <ResendButton sentAtMs={sentAtMs} onPress={resend.run} />
      </ScreenScrollView>
    </Screen>
  );
}
