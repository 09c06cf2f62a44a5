import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../utils/useAnnouncement';

export function MicrophoneDeniedNotice(): ReactNode {
  const { t } = useTranslation();
  const { audioRecorder } = useServices();
  const message = t('recordings.microphoneDenied');
  useAnnouncement(message);
  return (
    <Notice
      hue="amber"
      icon="microphone-off"
      message={message}
      action={{ label: t('media.openSettings'), onPress: () => audioRecorder.openSettings() }}
    />
  );
}
