import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ApiError } from '../../api/ApiError';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { FormField } from '../../components/FormField';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { TextButton } from '../../components/TextButton';
import { usePreferences } from '../../context/PreferencesProvider';
import { useSession } from '../../context/SessionProvider';
import { isEmailAddress } from '../../domain/email';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { SignInRoutes } from '../../navigation/routes';
import { GoogleSignInButton } from './GoogleSignInButton';
import { ServerAddressSheet } from './ServerAddressSheet';
import { SessionEndNotice } from './SessionEndNotice';
import { SignInHeading } from './SignInHeading';
import { useServerCapabilities } from './useServerCapabilities';
import { useSignInApi } from './useSignInApi';

export function EmailScreen({
  navigation,
}: NativeStackScreenProps<SignInRoutes, 'Email'>): ReactNode {
  const { t } = useTranslation();
  const { serverUrl } = usePreferences();
  const openSheet = useOpenSheet();
  const openUrl = useOpenUrl();
  const { requestCode } = useSignInApi();
  const { googleWebClientId, privacyPolicyUrl } = useServerCapabilities() ?? {};
  const { endedSession } = useSession();
  const { control, handleSubmit } = useForm({
    defaultValues: { email: endedSession?.reason === 'sessionExpired' ? endedSession.email : '' },
  });

  const sendCode = async (signal: AbortSignal, email: string): Promise<void> => {
    try {
      await requestCode(email, signal);
    } catch (error) {
      // A code that was sent moments ago is still valid, so the user can go on and enter it.
      if (!(error instanceof ApiError && error.problem?.isCodePending)) {
        throw error;
      }
    }
    navigation.navigate('Code', { email });
  };
  const codeRequest = useAsyncAction(sendCode, {
    validation_failed: t('signIn.invalidEmail'),
    network_error: t('signIn.unreachable'),
  });
  const editServerAddress = (): Promise<void> => openSheet(<ServerAddressSheet />);
  const submitForm = handleSubmit(({ email }) =>
    serverUrl ? codeRequest.run(email.trim().toLowerCase()) : editServerAddress(),
  );

  return (
    <Screen leading="none">
      <ScreenScrollView>
        <SignInHeading title={t('signIn.title')}>{t('signIn.tagline')}</SignInHeading>
        <SessionEndNotice />
        <FormField
          control={control}
          name="email"
          rules={{ validate: email => isEmailAddress(email) || t('signIn.invalidEmail') }}
          label={t('signIn.email')}
          placeholder={t('signIn.emailPlaceholder')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
        <ErrorText message={codeRequest.errorMessage} />
        <Button
          label={t('signIn.sendCode')}
          isLoading={codeRequest.isRunning}
          onPress={submitForm}
        />
        {googleWebClientId ? (
          <GoogleSignInButton
            webClientId={googleWebClientId}
            onCodeSent={({ email, idToken }) =>
              navigation.navigate('Code', { email, googleIdToken: idToken })
            }
          />
        ) : null}
        <View style={styles.links}>
          <TextButton label={t('signIn.server')} color="mutedText" onPress={editServerAddress} />
          {privacyPolicyUrl ? (
            <TextButton
              label={t('settings.privacyPolicy')}
              color="mutedText"
              onPress={() => openUrl(privacyPolicyUrl)}
            />
          ) : null}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 28 },
});
