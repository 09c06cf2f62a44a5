import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { SkeletonRows } from '../../components/SkeletonRows';
import { TokenRow } from './TokenRow';
import { useMcpTokens } from './useMcpTokens';

export function TokenList(): ReactNode {
  const { t } = useTranslation();
  const { tokens, isOffline, errorMessage, loadTokens, removeToken } = useMcpTokens();
  return (
    <>
      {isOffline && <Notice hue="gray" icon="cloud-off-outline" message={t('mcp.offline')} />}
      {!isOffline && errorMessage !== null && (
        <Notice message={errorMessage} action={{ label: t('common.retry'), onPress: loadTokens }} />
      )}
      {!isOffline && errorMessage === null && tokens === null && (
        <RowCard>
          <SkeletonRows isFlush />
        </RowCard>
      )}
      {tokens?.length === 0 && (
        <EmptyState
          isCompact
          icon="key-outline"
          title={t('mcp.emptyTitle')}
          message={t('mcp.emptyMessage')}
        />
      )}
      {tokens !== null && tokens.length > 0 && (
        <RowCard>
          {tokens.map(token => (
            <TokenRow
              key={token.id}
              token={token}
              isDisabled={isOffline}
              onRevoked={() => removeToken(token.id)}
            />
          ))}
        </RowCard>
      )}
    </>
  );
}
