import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LimitName } from '../../../server/src/domain/tiers';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useUsage } from '../../hooks/useUsage';
import { useFormatters } from '../../i18n/LocaleProvider';
import { getResetDate } from './getResetDate';

export function LimitSummary({ limitName }: { limitName: LimitName }): ReactNode {
  const { t } = useTranslation();
  const { locale, formatDayOfMonth, formatStorage } = useFormatters();
  const usage = useUsage();
  if (!usage) {
    return null;
  }
  const limit = usage.limits[limitName];
  const isStorage = limitName === 'storageMb';
  const title = t(`plans.limitTitles.${limitName}`, {
    limit: isStorage ? formatStorage(limit) : limit.toLocaleString(locale),
  });

  return (
    <View style={styles.summary}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="control" color="secondaryText">
        {isStorage
          ? t('plans.storageMessage')
          : t('plans.resetMessage', { date: formatDayOfMonth(getResetDate(usage)) })}
      </Text>
      <ProgressBar label={title} fraction={usage[limitName] / limit} isDanger />
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: 10, paddingHorizontal: 6, paddingBottom: 6 } });
