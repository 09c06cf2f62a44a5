import type { ReactNode } from 'react';
import { HighlightedText } from '../../components/HighlightedText';
import type { SearchResult } from '../../store/search/searchSelectors';
import type { TextVariant } from '../../theme/tokens';

/** Renders nothing if only the title matched. */
export function ResultExcerpt({
  result,
  variant,
}: {
  result: SearchResult;
  variant: TextVariant;
}): ReactNode {
  if (result.excerpt === result.title) {
    return null;
  }
  return (
    <HighlightedText
      text={result.excerpt}
      highlights={result.highlights}
      variant={variant}
      color="secondaryText"
    />
  );
}
