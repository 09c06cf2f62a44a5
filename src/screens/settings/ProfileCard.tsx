import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useSelector } from '../../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectUser } from '../../store/account';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const user = useSelector(selectUser);
  return (
    <Card style={styles.card}>
      <Avatar name={user.name || user.email} />
      <View style={styles.labels}>
        <Text variant="button" numberOfLines={1}>
          {user.email}
        </Text>
        <Text variant="subtitle" color="mutedText">
          {t(`plans.tiers.${user.tier}`)}
        </Text>
      </View>
      <Button
        label={t('plans.title')}
        size="small"
        onPress={() => navigation.navigate('Plans', {})}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  labels: { flex: 1 },
});
