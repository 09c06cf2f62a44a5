import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Screen } from '../../../components/screen/Screen';
import { useBottomBarOffset } from '../../../components/screen/screenInsets';
import { Text } from '../../../components/Text';
import { useServices } from '../../../context/ServicesContext';
import type { PdfPosition, PdfViewProps } from '../../../services/PdfView';
import { createStyles } from '../../../theme/createStyles';
import { usePalette } from '../../../theme/ThemeProvider';
import { GUTTERS, RADII, SHADOWS } from '../../../theme/tokens';
import { MediaPlaceholder } from '../../media/MediaPlaceholder';
import { useMediaSource } from '../../media/useMediaSource';
import { FixedContent } from './FixedContent';
import type { ViewerProps } from './viewerProps';

export function PdfViewer({ item, location, header, overview }: ViewerProps): ReactNode {
  const styles = useStyles();
  const { uri, status, retry, reportError } = useMediaSource(item.mediaId ?? '', 'cache');
  return (
    <Screen {...header}>
      <FixedContent>
        {overview}
        {uri === null && status !== 'loading' ? (
          <View style={styles.placeholder}>
            <MediaPlaceholder status={status} retry={retry} />
          </View>
        ) : (
          <PdfPages uri={uri} initialPage={location.page ?? 1} onError={reportError} />
        )}
      </FixedContent>
    </Screen>
  );
}

interface PdfPagesProps extends Pick<PdfViewProps, 'initialPage' | 'onError'> {
  /** Null during the download. */
  uri: string | null;
}

function PdfPages({ uri, ...viewProps }: PdfPagesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { PdfView } = useServices();
  const bottom = useBottomBarOffset();
  const [position, setPosition] = useState<PdfPosition | null>(null);
  return (
    <View style={styles.pages}>
      {uri !== null && <PdfView {...viewProps} uri={uri} onPageChange={setPosition} />}
      {position ? (
        <View style={[styles.indicator, { bottom }]}>
          <Text variant="section" aria-live="polite" style={styles.indicatorText}>
            {t('knowledge.pagePosition', { ...position })}
          </Text>
        </View>
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={palette.mutedText}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(palette => ({
  placeholder: { paddingHorizontal: GUTTERS.card },
  pages: { flex: 1, backgroundColor: palette.selectedFill },
  indicator: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: 16,
    paddingVertical: 9,
    borderRadius: RADII.capsule,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
  indicatorText: { fontVariant: ['tabular-nums'] },
}));
