import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BYTES_PER_MB } from '../../../server/src/domain/limits';
import { Button } from '../../components/Button';
import { FormRow } from '../../components/FormRow';
import { Notice } from '../../components/Notice';
import { ProgressRow } from '../../components/ProgressRow';
import { useCloseSheet } from '../../components/sheet/sheetContexts';
import { SheetHeader } from '../../components/sheet/SheetHeader';
import { Text } from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { toDateString } from '../../domain/dates';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUsage } from '../../hooks/useUsage';
import { useFormatters } from '../../i18n/LocaleProvider';

/** The archive is streamed, so its size is estimated as the media plus this allowance for records. */
const ESTIMATED_RECORDS_MB = 1;

export function ExportSheet(): ReactNode {
  const { t } = useTranslation();
  const { formatStorage } = useFormatters();
  const { shareSheet } = useServices();
  const { fileClient, syncEngine } = useWorkspace();
  const closeSheet = useCloseSheet();
  const storageMb = useUsage()?.storageMb ?? 0;
  const [receivedMb, setReceivedMb] = useState(0);

  const exportData = useAsyncAction(async signal => {
    setReceivedMb(0);
    await syncEngine.flushQueue(signal);
    const uri = await fileClient.downloadFile('/account/export', {
      signal,
      onBytesReceived: byteCount => setReceivedMb(Math.floor(byteCount / BYTES_PER_MB)),
    });
    const name = `daykeel-${toDateString(new Date())}.zip`;
    await shareSheet.shareFile({ uri, name, mime: 'application/zip' });
    closeSheet();
  });

  return (
    <>
      <SheetHeader title={t('settings.export.title')} />
      <Text variant="control" color="secondaryText">
        {t('settings.export.message')}
      </Text>
      <View>
        <FormRow icon="database-outline" label={t('settings.export.records')} value="JSON" />
        <FormRow icon="note-text-outline" label={t('settings.export.notes')} value="Markdown" />
        <FormRow icon="calendar-blank-outline" label={t('settings.export.events')} value="ICS" />
        <FormRow
          icon="paperclip"
          label={t('settings.export.files')}
          value={formatStorage(storageMb)}
        />
      </View>
      {exportData.errorMessage !== null && <Notice message={exportData.errorMessage} />}
      {exportData.isRunning ? (
        <ProgressRow
          variant="muted"
          message={
            receivedMb > 0
              ? t('settings.export.received', { size: formatStorage(receivedMb) })
              : t('settings.export.preparing')
          }
          fraction={receivedMb / (storageMb + ESTIMATED_RECORDS_MB)}
          onCancel={exportData.cancel}
        />
      ) : (
        <Button
          label={t(exportData.errorCode ? 'common.retry' : 'settings.export.start')}
          onPress={() => exportData.run()}
        />
      )}
    </>
  );
}
