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
  const remainingAmount = limit - usage[limitName];
  const title =
    remainingAmount > 0
      ? t(`plans.remainderTitles.${limitName}`, {
          amount: formatAmount(limitName, remainingAmount),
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
      <ProgressBar label={title} fraction={usage[limitName] / limit} isDanger />
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: 10, paddingHorizontal: 6, paddingBottom: 6 } });
