import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Caption, Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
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
          <IconText key={key} icon={icon}>
            {t(`mcp.permissions.${key}`)}
          </IconText>
        ))}
      </Card>
      <Caption>{t('mcp.consentHint')}</Caption>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 } });
