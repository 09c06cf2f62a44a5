import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { FormRow } from '../../components/FormRow';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useSelector } from '../../context/WorkspaceProvider';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { ExportSheet } from './ExportSheet';
import { useSignOut } from './useSignOut';

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const openUrl = useOpenUrl();
  const signOut = useSignOut();
  const privacyPolicyUrl = useSelector(state => state.capabilities?.privacyPolicyUrl);
  const isPushing = useSelector(
    state => state.connection === 'online' && state.pendingMutations.length > 0,
  );
  return (
    <RowCard>
      <FormRow
        icon="tray-arrow-down"
        label={t('settings.export.title')}
        onPress={() => openSheet(<ExportSheet />)}
      />
      {privacyPolicyUrl ? (
        <FormRow
          icon="shield-lock-outline"
          label={t('settings.privacyPolicy')}
          trailingIcon="arrow-top-right"
          onPress={() => openUrl(privacyPolicyUrl)}
        />
      ) : null}
      <FormRow
        icon="logout"
        label={t('settings.signOut')}
        value={signOut.isRunning && isPushing ? t('settings.syncing') : undefined}
        trailingIcon={null}
        onPress={signOut.run}
      />
      <FormRow
        icon="trash-can-outline"
        label={t('settings.deletion.action')}
        isDestructive
        onPress={() => openSheet(<DeleteAccountSheet />)}
      />
    </RowCard>
  );
}
