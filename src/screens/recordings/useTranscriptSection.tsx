import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildInsetItem, buildSection, type ListItem } from '../../components/screen/ScreenList';
import { Text } from '../../components/Text';
import { TranscriptRow } from '../../components/TranscriptRow';
import { findSectionIndex } from '../../domain/itemLocation';
import type { Recording } from '../../domain/recordings';

interface TranscriptOptions {
  /** The transcript starts just before this second, so that a search result is in view. */
  startSec: number | undefined;
  positionSec: number;
  playFrom: ((positionSec: number) => void) | undefined;
}

export function useTranscriptSection(
  recording: Recording,
  { startSec, positionSec, playFrom }: TranscriptOptions,
): ListItem[] {
  const { t } = useTranslation();
  const transcript = recording.transcript ?? [];
  const [firstIndex, setFirstIndex] = useState(() =>
    Math.max(findSectionIndex(transcript, { startSec }) - 1, 0),
  );
  const currentIndex = findSectionIndex(transcript, { startSec: Math.round(positionSec) });

  const rowItems = transcript.map((segment, index) => ({
    key: `transcript:${index}`,
    element: (
      <TranscriptRow
        {...segment}
        isCurrent={index === currentIndex && positionSec > 0}
        onPress={playFrom && (() => playFrom(segment.startSec))}
      />
    ),
  }));
  const showStartAction = { label: t('knowledge.showFromStart'), onPress: () => setFirstIndex(0) };
  const items = buildSection(
    'transcript',
    { title: t('knowledge.transcript'), action: firstIndex > 0 ? showStartAction : undefined },
    rowItems.slice(firstIndex),
  );
  const footnote = (
    <Text variant="subtitle" color="mutedText" align="center">
      {t('recordings.audioDeleted')}
    </Text>
  );
  return recording.isAudioDeleted ? [...items, buildInsetItem('footnote', footnote)] : items;
}
