import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CONSENT_CATEGORIES } from '../../../server/src/domain/consent';
import { RowCard } from '../../components/Card';
import { FormRow } from '../../components/FormRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectUser, updateUser } from '../../store/account';
import { useMcpTokens } from '../mcp/useMcpTokens';

export function AiSettingsCard(): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const navigation = useWorkspaceNavigation();
  const user = useSelector(selectUser);
  const isModelMissing = useSelector(state => state.capabilities?.ai === false);
  const { tokens } = useMcpTokens();
  return (
    <RowCard>
      <SwitchRow
        icon="creation-outline"
        label={t('settings.useAi')}
        description={isModelMissing ? t('settings.aiNotConfigured') : undefined}
        isOn={user.aiEnabled}
        onChange={aiEnabled => updateUser(store, { aiEnabled })}
      />
      {user.aiEnabled && (
        <FormRow
          icon="shield-check-outline"
          label={t('settings.aiConsent')}
          value={t('common.partOfTotal', {
            part: user.aiConsentCategories.length,
            total: CONSENT_CATEGORIES.length,
          })}
          onPress={() => navigation.navigate('AiConsent')}
        />
      )}
      <FormRow
        icon="key-outline"
        label={t('mcp.title')}
        value={tokens?.length ? String(tokens.length) : undefined}
        onPress={() => navigation.navigate('McpTokens')}
      />
    </RowCard>
  );
}
