import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { HighlightedText } from '../../components/HighlightedText';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatElapsedTime } from '../../domain/elapsedTime';
import type { SearchResult } from '../../store/search/searchSelectors';
import { ResultExcerpt } from './ResultExcerpt';
import { useOpenSearchResult } from './useOpenSearchResult';
import { useResultDescription } from './useResultDescription';

/** A search result or a citation. A tap opens its source. */
export const SearchResultCard = memo(function SearchResultCardContent({
  result,
  isMuted,
}: {
  result: SearchResult;
  /** For a citation inside another card. */
  isMuted?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const openResult = useOpenSearchResult();
  const { icon, hue, subtitle } = useResultDescription(result);
  const title = result.title || t('common.untitled');
  const pageLabel = result.page !== null && t('search.page', { page: result.page });
  const timeLabel = result.startSec !== null && formatElapsedTime(result.startSec);

  return (
    <Touchable
      aria-label={[title, pageLabel, timeLabel].filter(Boolean).join(', ')}
      accessibilityHint={`${subtitle}. ${result.excerpt}`}
      onPress={() => openResult(result)}
    >
      <Card isMuted={isMuted} style={isMuted && styles.mutedCard}>
        <View style={styles.heading}>
          <IconTile icon={icon} hue={hue} />
          <View style={styles.labels}>
            <HighlightedText
              text={title}
              highlights={result.titleHighlights}
              variant={isMuted ? 'section' : 'button'}
              numberOfLines={2}
            />
            <Text variant="subtitle" color="secondaryText" numberOfLines={2}>
              {subtitle}
            </Text>
          </View>
          {pageLabel ? <Badge label={pageLabel} /> : null}
          {timeLabel ? <Badge icon="play" label={timeLabel} /> : null}
        </View>
        <ResultExcerpt result={result} variant="control" />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  mutedCard: { paddingHorizontal: 12, paddingVertical: 12 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  labels: { flex: 1 },
});
