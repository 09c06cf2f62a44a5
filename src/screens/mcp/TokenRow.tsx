import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorText } from '../../components/ErrorText';
import { FormRowLayout } from '../../components/FormRow';
import { IconButton } from '../../components/IconButton';
import { useConfirm } from '../../components/sheet/useConfirm';
import { useShowToast } from '../../components/ToastProvider';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { toDateString, toTimeString } from '../../domain/dates';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../i18n/LocaleProvider';
import type { McpToken } from './useMcpTokens';

interface TokenRowProps {
  token: McpToken;
  isDisabled: boolean;
  onRevoked: () => void;
}

export function TokenRow({ token, isDisabled, onRevoked }: TokenRowProps): ReactNode {
  const { id, label, lastUsedAt } = token;
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const { formatShortDate, formatTime } = useFormatters();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const revocation = useAsyncAction(async () => {
    await api.sendRequest((client, signal) =>
      client.DELETE('/mcp/tokens/{id}', { params: { path: { id } }, signal }),
    );
    showToast({ message: t('mcp.revoked') });
    onRevoked();
  });

  const confirmRevocation = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('mcp.revokeTitle', { label }),
      message: t('mcp.revokeMessage'),
      confirmLabel: t('mcp.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await revocation.run();
    }
  };
  const formatLastUse = (instant: Date): string =>
    t('mcp.lastUsed', {
      date: formatShortDate(toDateString(instant)),
      time: formatTime(toTimeString(instant)),
    });

  return (
    <>
      <FormRowLayout
        icon="key-outline"
        label={label}
        description={lastUsedAt ? formatLastUse(new Date(lastUsedAt)) : t('mcp.neverUsed')}
      >
        <IconButton
          icon="trash-can-outline"
          variant="muted"
          label={t('mcp.revokeToken', { label })}
          isDisabled={isDisabled}
          isLoading={revocation.isRunning}
          onPress={confirmRevocation}
        />
      </FormRowLayout>
      {revocation.errorMessage !== null && (
        <View style={styles.error}>
          <ErrorText message={t('mcp.revokeFailed', { reason: revocation.errorMessage })} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: 14 },
});
