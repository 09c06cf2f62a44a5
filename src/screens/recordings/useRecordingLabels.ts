import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { toDateString } from '../../domain/dates';
import { getTotalDurationSec, type Recording } from '../../domain/recordings';
import { useFormatters } from '../../i18n/LocaleProvider';

interface RecordingLabels {
  title: string;
  date: string;
  dateAndTime: string;
  duration: string;
}

export function useRecordingLabels(recording: Recording): RecordingLabels {
  const { t } = useTranslation();
  const { formatInstant, formatShortDate } = useFormatters();
  const formatAudioDuration = useFormatAudioDuration();
  return {
    title: recording.title || t('recordings.untitled'),
    date: formatShortDate(toDateString(parseISO(recording.createdAt))),
    dateAndTime: formatInstant(recording.createdAt),
    duration: formatAudioDuration(getTotalDurationSec(recording.audioSegments)),
  };
}

export function useFormatAudioDuration(): (durationSec: number) => string {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  return durationSec =>
    durationSec < 60
      ? t('recordings.seconds', { seconds: Math.floor(durationSec) })
      : formatDuration(Math.round(durationSec / 60));
}
