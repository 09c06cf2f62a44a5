import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BookingLink } from '../../api/types';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { ChipRow } from '../../components/Chip';
import { ErrorText } from '../../components/ErrorText';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCopyText } from '../../hooks/useCopyText';
import { updateBookingLink } from '../../store/booking/bookingActions';

export function ShareLinkCard({ link }: { link: BookingLink }): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { shareSheet } = useServices();
  const copyText = useCopyText();
  const shareAction = useAsyncAction(() => shareSheet.shareText(link.url));
  const buttonProps = { size: 'small', isWide: true, isDisabled: !link.url } as const;

  return (
    <RowCard>
      <SwitchRow
        label={t('booking.active')}
        description={link.active ? undefined : t('booking.pausedHint')}
        isOn={link.active}
        onChange={active => updateBookingLink(store, link.id, { active })}
      />
      <View style={styles.address}>
        <Text variant="subtitle" color="mutedText" numberOfLines={link.url ? 1 : undefined}>
          {link.url || t('booking.urlPending')}
        </Text>
        <ChipRow>
          <Button
            {...buttonProps}
            icon="export-variant"
            label={t('booking.share')}
            onPress={() => shareAction.run()}
          />
          <Button
            {...buttonProps}
            variant="secondary"
            icon="content-copy"
            label={t('common.copy')}
            onPress={() => copyText(link.url)}
          />
        </ChipRow>
        <ErrorText message={shareAction.errorMessage} />
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({ address: { paddingVertical: 12, gap: 8 } });
