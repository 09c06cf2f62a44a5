import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { Text } from '../Text';
import { useCloseSheet } from './sheetContexts';

interface SheetHeaderProps {
  title: string;
  /** A control before the title. */
  leading?: ReactNode;
  /** A control after the title. */
  trailing?: ReactNode;
  /** For sheets that stay open after a change. */
  hasDoneButton?: boolean;
}

export function SheetHeader({
  title,
  leading,
  trailing,
  hasDoneButton,
}: SheetHeaderProps): ReactNode {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  return (
    <View style={styles.header}>
      {leading}
      <Text role="heading" variant="header" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {trailing}
      {hasDoneButton && (
        <Button label={t('common.done')} size="small" variant="secondary" onPress={closeSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
