import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LimitName } from '../../../server/src/domain/tiers';
import type { Usage } from '../../api/types';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/LocaleProvider';

const LIMIT_NAMES: LimitName[] = ['aiRequests', 'transcriptionMinutes', 'storageMb'];

export function UsageMeters({ usage }: { usage: Usage }): ReactNode {
  const { t } = useTranslation();
  const { locale, formatStorage } = useFormatters();

  return LIMIT_NAMES.map(limitName => {
    const formatAmount = (amount: number): string =>
      limitName === 'storageMb' ? formatStorage(amount) : amount.toLocaleString(locale);
    const label = t(`plans.meterLabels.${limitName}`);
    const fraction = usage[limitName] / usage.limits[limitName];
    return (
      <View key={limitName} style={styles.meter}>
        <View style={styles.labels}>
          <Text variant="chip">{label}</Text>
          <Text variant="subtitle" color={fraction >= 1 ? 'danger' : 'mutedText'}>
            {t(limitName === 'transcriptionMinutes' ? 'plans.usedMinutes' : 'common.partOfTotal', {
              part: formatAmount(usage[limitName]),
              total: formatAmount(usage.limits[limitName]),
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
