import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { useCloseSheet } from '../../components/sheet/sheetContexts';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useSession } from '../../context/SessionProvider';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';

const CONSEQUENCES = [
  { key: 'data', icon: 'trash-can-outline' },
  { key: 'sharing', icon: 'account-multiple-outline' },
  { key: 'google', icon: 'calendar-blank-outline' },
  { key: 'plan', icon: 'ticket-confirmation-outline' },
] as const;

export function DeleteAccountSheet(): ReactNode {
  const { t } = useTranslation();
  const { api, session, eraseData } = useWorkspace();
  const { endSession } = useSession();
  const closeSheet = useCloseSheet();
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
      {CONSEQUENCES.map(({ key, icon }) => (
        <View key={key} style={styles.consequence}>
          <Icon name={icon} color="mutedText" />
          <Text variant="control" style={styles.consequenceText}>
            {t(`settings.deletion.${key}`)}
          </Text>
        </View>
      ))}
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

const styles = StyleSheet.create({
  consequence: { flexDirection: 'row', gap: 12, paddingHorizontal: 4 },
  consequenceText: { flex: 1 },
  buttons: { gap: 8 },
});
