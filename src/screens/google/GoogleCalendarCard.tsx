import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { useConfirm } from '../../components/sheet/useConfirm';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../context/ServicesContext';
import { useSelector } from '../../context/WorkspaceProvider';
import { selectGoogleConnection } from '../../store/googleConnection';
import { LastSyncRow } from './LastSyncRow';
import { useGoogleCalendarCommand } from './useGoogleCalendarCommand';

/** Why a calendar cannot be connected, or undefined if it can. */
function useUnavailableReason(): string | undefined {
  const { t } = useTranslation();
  const { googleSignIn } = useServices();
  const isServerUnconfigured = useSelector(state => state.capabilities?.googleCalendar === false);
  if (isServerUnconfigured) {
    return t('google.notConfigured');
  }
  return googleSignIn.isSupported ? undefined : t('google.notSupported');
}

export function GoogleCalendarCard(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const connection = useSelector(selectGoogleConnection);
  const unavailableReason = useUnavailableReason();
  const command = useGoogleCalendarCommand();

  const connectCalendar = (): Promise<void> => command.run('connect');
  const disconnectCalendar = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('google.disconnectTitle'),
      message: t('google.disconnectMessage'),
      confirmLabel: t('google.disconnect'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await command.run('disconnect');
    }
  };
  const hint = t(command.isRunning ? 'google.connecting' : 'google.connectHint');

  return (
    <>
      <RowCard>
        <SwitchRow
          icon="calendar-sync-outline"
          label={t('google.calendar')}
          description={unavailableReason ?? connection?.email ?? hint}
          isOn={Boolean(connection)}
          isDisabled={command.isRunning || (!connection && Boolean(unavailableReason))}
          onChange={connection ? disconnectCalendar : connectCalendar}
        />
        {connection?.status === 'connected' && (
          <LastSyncRow
            lastSyncedAt={connection.lastSyncedAt}
            isSyncing={command.isRunning}
            onSync={() => command.run('pull')}
          />
        )}
      </RowCard>
      {connection?.status === 'reconnect_required' && !unavailableReason && (
        <Notice
          hue="amber"
          message={t('google.reconnectMessage')}
          action={
            command.isRunning
              ? undefined
              : { label: t('google.reconnect'), onPress: connectCalendar }
          }
        />
      )}
      {command.errorMessage ? <Notice message={command.errorMessage} /> : null}
    </>
  );
}
