import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormRowLayout } from '../../components/FormRow';
import { useFormatters } from '../../i18n/LocaleProvider';

interface LastSyncRowProps {
  /** Null until the first pull has finished. */
  lastSyncedAt: string | null;
  isSyncing: boolean;
  onSync: () => void;
}

export function LastSyncRow({ lastSyncedAt, isSyncing, onSync }: LastSyncRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  return (
    <FormRowLayout
      icon="history"
      label={t('google.lastSync')}
      description={lastSyncedAt ? formatInstant(lastSyncedAt) : t('google.firstSync')}
    >
      <Button
        label={t('google.syncNow')}
        variant="secondary"
        size="small"
        isLoading={isSyncing}
        onPress={onSync}
      />
    </FormRowLayout>
  );
}
