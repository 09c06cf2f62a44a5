import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Caption, Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

const PERMISSIONS = [
  { key: 'read', icon: 'eye-outline' },
  { key: 'write', icon: 'pencil-outline' },
  { key: 'excluded', icon: 'cancel' },
] as const;

export function TokenPermissions(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card style={styles.card}>
        <Text role="heading" variant="section">
          {t('mcp.permissionsTitle')}
        </Text>
        {PERMISSIONS.map(({ key, icon }) => (
          <View key={key} style={styles.row}>
            <Icon name={icon} color="mutedText" />
            <Text variant="control" color="secondaryText" style={styles.text}>
              {t(`mcp.permissions.${key}`)}
            </Text>
          </View>
        ))}
      </Card>
      <Caption>{t('mcp.consentHint')}</Caption>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  row: { flexDirection: 'row', gap: 12 },
  text: { flex: 1 },
});
