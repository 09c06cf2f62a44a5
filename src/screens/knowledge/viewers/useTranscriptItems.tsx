import { useTranslation } from 'react-i18next';
import type { ListItem } from '../../../components/screen/ScreenList';
import { TranscriptRow } from '../../../components/TranscriptRow';
import { findSectionIndex } from '../../../domain/itemLocation';
import { useItemText } from './useItemText';
import { useTextItems } from './useTextItems';
import type { ViewerProps } from './viewerProps';

/** An item's transcript, with the segment at `positionSec` marked. Without `playFrom` it is only text. */
export function useTranscriptItems(
  { item, location }: Pick<ViewerProps, 'item' | 'location'>,
  positionSec: number,
  playFrom?: (startSec: number) => void,
): ListItem[] {
  const { t } = useTranslation();
  const text = useItemText(item, location);
  const currentIndex = findSectionIndex(text.sections, { startSec: positionSec });
  return useTextItems({
    title: t('knowledge.transcript'),
    text,
    location,
    contextSectionCount: 2,
    renderSection(section, index) {
      const startSec = section.startSec ?? 0;
      return (
        <TranscriptRow
          startSec={startSec}
          text={section.text}
          isCurrent={index === currentIndex && positionSec > 0}
          onPress={playFrom && (() => playFrom(startSec))}
        />
      );
    },
  });
}
