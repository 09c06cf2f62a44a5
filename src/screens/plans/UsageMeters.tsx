import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIMIT_NAMES } from '../../../server/src/domain/tiers';
import type { Usage } from '../../api/types';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useFormatAmount } from './useFormatAmount';

export function UsageMeters({ usage }: { usage: Usage }): ReactNode {
  const { t } = useTranslation();
  const { locale, formatStorage } = useFormatters();
  const formatAmount = useFormatAmount();

  return LIMIT_NAMES.map(limitName => {
    const amount = usage[limitName];
    const limit = usage.limits[limitName];
    const label = t(`plans.meterLabels.${limitName}`);
    const fraction = amount / limit;
    return (
      <View key={limitName} style={styles.meter}>
        <View style={styles.labels}>
          <Text variant="chip">{label}</Text>
          <Text variant="subtitle" color={fraction >= 1 ? 'danger' : 'mutedText'}>
            {t('common.partOfTotal', {
              part:
                limitName === 'storageMb' ? formatStorage(amount) : amount.toLocaleString(locale),
              total: formatAmount(limitName, limit),
            })}
          </Text>
        </View>
        <ProgressBar label={label} fraction={fraction} isDanger={fraction >= 1} />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  meter: { gap: 5 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
