import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { useSelector } from '../../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { TokenList } from './TokenList';
import { TokenPermissions } from './TokenPermissions';

export function McpTokensScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const isOffline = useSelector(state => state.connection === 'offline');
  return (
    <Screen
      title={t('mcp.title')}
      footer={
        <Button
          isWide
          icon="plus"
          label={t('mcp.newToken')}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('NewMcpToken')}
        />
      }
    >
      <ScreenScrollView>
        <TokenList />
        <TokenPermissions />
      </ScreenScrollView>
    </Screen>
  );
}
