import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/ThemeProvider';
import { useAnnouncement } from '../utils/useAnnouncement';
import { Button } from './Button';
import { Capsule, type CapsuleProps } from './Capsule';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface ProgressRowProps extends CapsuleProps {
  message: string;
  /** From 0 to 1. It replaces the spinner with a bar. */
  fraction?: number;
  onCancel?: () => void;
  isCancelling?: boolean;
}

/** What a long request is doing, with Cancel. */
export function ProgressRow({
  variant,
  message,
  fraction,
  onCancel,
  isCancelling,
}: ProgressRowProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  // The message of a measured request changes too often to be read out after its start.
  useAnnouncement(fraction ? null : message);
  return (
    <Capsule variant={variant}>
      {fraction === undefined && <ActivityIndicator aria-hidden color={palette.secondaryText} />}
      <View style={styles.status}>
        <Text variant="chip" color="secondaryText">
          {message}
        </Text>
        {fraction !== undefined && <ProgressBar label={message} fraction={fraction} />}
      </View>
      {onCancel && (
        <View style={styles.cancel}>
          <Button
            label={t('common.cancel')}
            size="small"
            variant="secondary"
            isLoading={isCancelling}
            onPress={onCancel}
          />
        </View>
      )}
    </Capsule>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, gap: 6, paddingVertical: 6, paddingHorizontal: 2 },
  cancel: { marginRight: 3 },
});
