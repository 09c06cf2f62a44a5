import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipScrollView } from '../../components/ChipScrollView';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { useConfirm } from '../../components/sheet/useConfirm';
import { Text } from '../../components/Text';
import { buildClientConfiguration, MCP_CLIENTS, type McpClient } from '../../domain/mcpClients';
import { useCopyText } from '../../hooks/useCopyText';
import { GUTTERS } from '../../theme/tokens';
import { CodeBlock } from './CodeBlock';

export function TokenSecretStep({
  credentials,
}: {
  credentials: Schemas['McpCredentials'];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const copyText = useCopyText();
  const [selectedClient, setSelectedClient] = useState<McpClient>('claudeCode');
  const [isTokenCopied, setIsTokenCopied] = useState(false);

  usePreventRemove(!isTokenCopied, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('mcp.closeTitle'),
      message: t('mcp.closeMessage'),
      confirmLabel: t('mcp.closeAnyway'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
  const copyCode = (code: string): void => {
    copyText(code);
    if (code.includes(credentials.token)) {
      setIsTokenCopied(true);
    }
  };

  return (
    <Screen
      title={t('mcp.created')}
      leading="close"
      footer={<Button isWide label={t('common.done')} onPress={navigation.goBack} />}
    >
      <ScreenScrollView>
        <Notice hue="amber" icon="eye-off-outline" message={t('mcp.shownOnce')} />
        <Card>
          <CodeBlock code={credentials.token} copyLabel={t('mcp.copyToken')} onCopy={copyCode}>
            <Text role="heading" variant="section">
              {t('mcp.token')}
            </Text>
          </CodeBlock>
        </Card>
        <Card>
          <Text role="heading" variant="section">
            {t('mcp.connect')}
          </Text>
          <ChipScrollView parentPadding={GUTTERS.list}>
            {MCP_CLIENTS.map(client => (
              <Chip
                key={client}
                role="radio"
                label={t(`mcp.clients.${client}`)}
                isSelected={client === selectedClient}
                onPress={() => setSelectedClient(client)}
              />
            ))}
          </ChipScrollView>
          <CodeBlock
            code={buildClientConfiguration(selectedClient, credentials)}
            copyLabel={t('mcp.copyConfiguration')}
            onCopy={copyCode}
          >
            <Text variant="subtitle" color="mutedText">
              {t(`mcp.clientHints.${selectedClient}`)}
            </Text>
          </CodeBlock>
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
