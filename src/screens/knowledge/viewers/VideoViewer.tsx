import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../../components/screen/Screen';
import { ScreenList } from '../../../components/screen/ScreenList';
import { useServices } from '../../../context/ServicesContext';
import type { VideoViewHandle } from '../../../services/VideoView';
import { GUTTERS, RADII } from '../../../theme/tokens';
import { MediaPlaceholder } from '../../media/MediaPlaceholder';
import { FixedContent } from './FixedContent';
import { useTranscriptItems } from './useTranscriptItems';
import { useViewSource } from './useViewSource';
import type { ViewerProps } from './viewerProps';

/** The video stays in view while its transcript scrolls. */
export function VideoViewer({ item, location, header, overview }: ViewerProps): ReactNode {
  const { VideoView } = useServices();
  const { uri, status, retry, reportError } = useViewSource(item);
  const video = useRef<VideoViewHandle>(null);
  const [positionSec, setPositionSec] = useState(location.startSec ?? 0);
  const transcriptItems = useTranscriptItems(
    { item, location },
    positionSec,
    uri === null ? undefined : startSec => video.current?.playFrom(startSec),
  );
  useFocusEffect(useCallback(() => () => video.current?.pause(), []));

  return (
    <Screen {...header}>
      <FixedContent>
        <View style={styles.inset}>
          {uri === null ? (
            <MediaPlaceholder status={status} retry={retry} />
          ) : (
            <View style={styles.frame}>
              <VideoView
                ref={video}
                uri={uri}
                startSec={location.startSec ?? null}
                onProgress={setPositionSec}
                onError={reportError}
              />
            </View>
          )}
        </View>
        <ScreenList items={[{ key: 'overview', element: overview }, ...transcriptItems]} />
      </FixedContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: GUTTERS.card, paddingBottom: 8 },
  frame: { aspectRatio: 16 / 9, borderRadius: RADII.tile, overflow: 'hidden' },
});
