import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/screen/Screen';
import { ScreenList } from '../../../components/screen/ScreenList';
import { useServices } from '../../../context/ServicesContext';
import type { VideoViewHandle } from '../../../services/VideoView';
import { GUTTERS, RADII } from '../../../theme/tokens';
import { MediaPlaceholder } from '../../media/MediaPlaceholder';
import { useMediaSource } from '../../media/useMediaSource';
import { useSessionState } from '../../recordings/useSessionState';
import { FixedContent } from './FixedContent';
import { useTranscriptItems } from './useTranscriptItems';
import type { ViewerProps } from './viewerProps';

/** The video stays in view while its transcript scrolls. */
export function VideoViewer({ item, location, header, overview }: ViewerProps): ReactNode {
  const { t } = useTranslation();
  const { VideoView } = useServices();
  const { uri, status, retry, reportError } = useMediaSource(item.mediaId ?? '', 'stream');
  // On iOS, mounting a video view takes over the audio session and would end the recording.
  const isRecording = useSessionState(state => state.status === 'recording');
  const canPlay = uri !== null && !isRecording;
  const video = useRef<VideoViewHandle>(null);
  const [positionSec, setPositionSec] = useState(location.startSec ?? 0);
  const transcriptItems = useTranscriptItems(
    { item, location },
    positionSec,
    canPlay ? startSec => video.current?.playFrom(startSec) : undefined,
  );
  useFocusEffect(useCallback(() => () => video.current?.pause(), []));

  const placeholder = isRecording ? (
    <Notice hue="gray" icon="microphone-outline" message={t('recordings.playbackBlocked')} />
  ) : (
    <MediaPlaceholder status={status} retry={retry} />
  );
  return (
    <Screen {...header}>
      <FixedContent>
        <View style={styles.inset}>
          {canPlay ? (
            <View style={styles.frame}>
              <VideoView
                ref={video}
                uri={uri}
                startSec={location.startSec ?? null}
                onProgress={setPositionSec}
                onError={reportError}
              />
            </View>
          ) : (
            placeholder
          )}
        </View>
        <ScreenList
          items={[
            { key: 'overview', element: overview },
            ...(status === 'offline' ? [] : transcriptItems),
          ]}
        />
      </FixedContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: GUTTERS.card, paddingBottom: 8 },
  frame: { aspectRatio: 16 / 9, borderRadius: RADII.tile, overflow: 'hidden' },
});
