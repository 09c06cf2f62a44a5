import { useTranslation } from 'react-i18next';
import { toDateString, toTimeString } from '../../domain/dates';
import { getTotalDurationSec, type Recording } from '../../domain/recordings';
import { useFormatters } from '../../i18n/LocaleProvider';

export function useRecordingLabels(recording: Recording): {
  title: string;
  date: string;
  duration: string;
} {
  const { t } = useTranslation();
  const { formatDue, formatDuration } = useFormatters();
  const startedAt = new Date(recording.createdAt);
  const seconds = Math.floor(getTotalDurationSec(recording.audioSegments));
  return {
    title: recording.title || t('recordings.untitled'),
    date: formatDue({ dueDate: toDateString(startedAt), dueTime: toTimeString(startedAt) }),
    duration:
      seconds < 60
        ? t('recordings.seconds', { seconds })
        : formatDuration(Math.round(seconds / 60)),
  };
}
