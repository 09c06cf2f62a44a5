import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LimitName } from '../../../server/src/domain/tiers';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useUsage } from '../../hooks/useUsage';
import { useFormatters } from '../../i18n/LocaleProvider';
import { getResetDate } from './getResetDate';
import { useFormatAmount } from './useFormatAmount';

/** Names the limit that blocked an action: it is used up, or the action needs more than what remains. */
export function LimitSummary({ limitName }: { limitName: LimitName }): ReactNode {
  const { t } = useTranslation();
  const { formatDayOfMonth } = useFormatters();
  const formatAmount = useFormatAmount();
  const usage = useUsage();
  if (!usage) {
    return null;
  }
  const limit = usage.limits[limitName];
  // An action costs one AI request, so a refusal means that none remain, even if `usage` is stale.
  const isAiLimit = limitName === 'aiRequests';
  const usedAmount = isAiLimit ? limit : usage[limitName];
  const title =
    !isAiLimit && usedAmount < limit
      ? t(`plans.remainderTitles.${limitName}`, {
          amount: formatAmount(limitName, limit - usedAmount),
        })
      : t(`plans.limitTitles.${limitName}`, { limit: formatAmount(limitName, limit) });

  return (
    <View style={styles.summary}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="control" color="secondaryText">
        {t(`plans.limitMessages.${limitName}`, { date: formatDayOfMonth(getResetDate(usage)) })}
      </Text>
      <ProgressBar label={title} fraction={usedAmount / limit} isDanger />
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: 10, paddingHorizontal: 6, paddingBottom: 6 } });
