import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { Text } from '../Text';
import { useCloseSheet, useOpenSheet } from './sheetContexts';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shown above the title. */
  illustration?: ReactNode;
  /** Shown between the message and the buttons. */
  details?: ReactNode;
}

/** Returns a function that asks in a sheet and resolves to whether the user confirmed. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const openSheet = useOpenSheet();
  return useCallback(
    confirmation =>
      new Promise(resolve => {
        openSheet(<ConfirmSheet {...confirmation} onConfirm={() => resolve(true)} />).then(() =>
          resolve(false),
        );
      }),
    [openSheet],
  );
}

function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  illustration,
  details,
  onConfirm,
}: Confirmation & { onConfirm: () => void }): ReactNode {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  return (
    <>
      {illustration}
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="control" color="secondaryText">
        {message}
      </Text>
      {details}
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => {
            onConfirm();
            closeSheet();
          }}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={closeSheet}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { gap: 8, marginTop: 8 } });
