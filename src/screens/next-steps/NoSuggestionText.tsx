import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import type { Suggestion } from '../../domain/planning/nextSteps';
import { useFormatters } from '../../i18n/LocaleProvider';

/** Explains why none of `rankedTasks` is suggested. */
export function NoSuggestionText({ rankedTasks }: { rankedTasks: Suggestion[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const shortestMin = rankedTasks.reduce(
    (min, { estimateMin }) => Math.min(min, estimateMin),
    Infinity,
  );
  return (
    <Text variant="control" color="mutedText">
      {rankedTasks.length > 0
        ? t('nextSteps.nothingFits', { duration: formatDuration(shortestMin) })
        : t('nextSteps.noTasks')}
    </Text>
  );
}
