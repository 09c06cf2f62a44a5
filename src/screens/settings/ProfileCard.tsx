import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useSelector } from '../../context/WorkspaceProvider';
import { useUsage } from '../../hooks/useUsage';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectUser } from '../../store/account';
import { getResetDate } from '../plans/getResetDate';
import { UsageMeters } from './UsageMeters';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const navigation = useWorkspaceNavigation();
  const user = useSelector(selectUser);
  const usage = useUsage();
  const tier = t(`plans.tiers.${user.tier}`);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Avatar name={user.name || user.email} />
        <View style={styles.labels}>
          <Text variant="button" numberOfLines={1}>
            {user.email}
          </Text>
          <Text variant="subtitle" color="mutedText">
            {usage
              ? t('plans.tierAndReset', { tier, date: formatShortDate(getResetDate(usage)) })
              : tier}
          </Text>
        </View>
        <Button
          label={t(user.tier === 'max' ? 'plans.title' : 'plans.upgrade')}
          size="small"
          variant={user.tier === 'max' ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('Plans', {})}
        />
      </View>
      {usage && <UsageMeters usage={usage} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 11, paddingBottom: 22 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  labels: { flex: 1 },
});
