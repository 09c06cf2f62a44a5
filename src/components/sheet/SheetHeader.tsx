import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { Text } from '../Text';
import { useCloseSheet } from './sheetContexts';

/** `hasDoneButton` is for sheets that stay open after a change. */
export function SheetHeader({
  title,
  hasDoneButton,
}: {
  title: string;
  hasDoneButton?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="header" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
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
