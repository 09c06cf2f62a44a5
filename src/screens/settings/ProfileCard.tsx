import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { ControlRow } from '../../components/ControlRow';
import { Text } from '../../components/Text';
import { useSelector } from '../../context/WorkspaceProvider';
import { useUsage } from '../../hooks/useUsage';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectUser } from '../../store/account';
import { getResetDate } from '../plans/getResetDate';
import { UsageMeters } from '../plans/UsageMeters';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const navigation = useWorkspaceNavigation();
  const { name, email, tier } = useSelector(selectUser);
  const usage = useUsage();
  const title = name.trim() || email;
  return (
    <RowCard>
      <View style={styles.identity}>
        <Avatar name={title} />
        <View style={styles.labels}>
          <Text variant="button" numberOfLines={1} ellipsizeMode="middle">
            {title}
          </Text>
          {title !== email && (
            <Text variant="subtitle" color="mutedText" numberOfLines={1} ellipsizeMode="middle">
              {email}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.plan}>
        <ControlRow
          control={
            <Button
              label={t(tier === 'max' ? 'plans.title' : 'plans.upgrade')}
              size="small"
              variant={tier === 'max' ? 'secondary' : 'primary'}
              onPress={() => navigation.navigate('Plans', {})}
            />
          }
        >
          <Text variant="subtitle" color="mutedText" style={styles.labels}>
            <Text variant="button">{t(`plans.tiers.${tier}`)}</Text>
            {usage && ` · ${t('plans.reset', { date: formatShortDate(getResetDate(usage)) })}`}
          </Text>
        </ControlRow>
        {usage && <UsageMeters usage={usage} />}
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingTop: 14,
    paddingBottom: 12,
  },
  labels: { flex: 1 },
  plan: { gap: 10, paddingTop: 8, paddingBottom: 20 },
});
