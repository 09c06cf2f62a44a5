import { useTranslation } from 'react-i18next';
import type { AiDisclosure } from '../../hooks/useAiAccess';

export function useAudioDisclosure(): AiDisclosure {
  const { t } = useTranslation();
  return {
    categories: ['audio'],
    message: t('recordings.consent.message'),
    items: [
      { icon: 'waveform', label: t('recordings.consent.audio') },
      { icon: 'text-box-outline', label: t('recordings.consent.transcript') },
    ],
  };
}
