import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { Notice } from '../../components/Notice';
import { useCloseSheet } from '../../components/sheet/sheetContexts';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useSession } from '../../context/SessionProvider';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectUser } from '../../store/account';
import { selectGoogleConnection } from '../../store/googleConnection';

export function DeleteAccountSheet(): ReactNode {
  const { t } = useTranslation();
  const { api, session, eraseData } = useWorkspace();
  const { endSession } = useSession();
  const closeSheet = useCloseSheet();
  const isGoogleConnected = useSelector(state => selectGoogleConnection(state) !== undefined);
  const hasPaidTier = useSelector(state => selectUser(state).tier !== 'free');
  const [isConfirmed, setIsConfirmed] = useState(false);

  // It ignores the action's signal: the device must be cleared even if this sheet closes before the response.
  const deleteAccount = useAsyncAction(async () => {
    await api.sendRequest((client, signal) => client.DELETE('/account', { signal }));
    await Promise.allSettled([eraseData(), endSession('accountDeleted')]);
  });

  return (
    <>
      <Text role="heading" variant="heading">
        {t('settings.deletion.title')}
      </Text>
      <Text variant="control" color="secondaryText">
        {t('settings.deletion.message', { email: session.user.email })}
      </Text>
      <IconText icon="trash-can-outline">{t('settings.deletion.data')}</IconText>
      <IconText icon="account-multiple-outline">{t('settings.deletion.sharing')}</IconText>
      {isGoogleConnected && (
        <IconText icon="calendar-blank-outline">{t('settings.deletion.google')}</IconText>
      )}
      {hasPaidTier && (
        <IconText icon="ticket-confirmation-outline">{t('settings.deletion.plan')}</IconText>
      )}
      <RowCard isMuted>
        <SwitchRow
          label={t('settings.deletion.acknowledge')}
          isOn={isConfirmed}
          onChange={setIsConfirmed}
        />
      </RowCard>
      {deleteAccount.errorMessage !== null && <Notice message={deleteAccount.errorMessage} />}
      <View style={styles.buttons}>
        <Button
          label={t('settings.deletion.confirm')}
          variant="danger"
          isDisabled={!isConfirmed}
          isLoading={deleteAccount.isRunning}
          onPress={() => deleteAccount.run()}
        />
        <Button
          label={t('common.cancel')}
          variant="secondary"
          isDisabled={deleteAccount.isRunning}
          onPress={closeSheet}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { gap: 8 } });
