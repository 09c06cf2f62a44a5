import { useTranslation } from 'react-i18next';
import { getTotalDurationSec, type Recording } from '../../domain/recordings';
import { useFormatters } from '../../i18n/LocaleProvider';

export function useRecordingLabels(recording: Recording): {
  title: string;
  date: string;
  duration: string;
} {
  const { t } = useTranslation();
  const { formatInstant, formatDuration } = useFormatters();
  const seconds = Math.floor(getTotalDurationSec(recording.audioSegments));
  return {
    title: recording.title || t('recordings.untitled'),
    date: formatInstant(recording.createdAt),
    duration:
      seconds < 60
        ? t('recordings.seconds', { seconds })
        : formatDuration(Math.round(seconds / 60)),
  };
}
