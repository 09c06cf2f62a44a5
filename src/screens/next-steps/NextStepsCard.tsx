import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { filterByFreeTime, type Suggestion } from '../../domain/planning/nextSteps';
import { createStyles } from '../../theme/createStyles';
import { SIZES } from '../../theme/tokens';
import { FreeTimeChip } from './FreeTimeChip';
import { NextStepsSheet } from './NextStepsSheet';
import { NoSuggestionText } from './NoSuggestionText';
import { SuggestionRow } from './SuggestionRow';
import { useFreeTime } from './useFreeTime';

/** The best task for the free time, and one that restarts a stalled project. */
export function NextStepsCard({ rankedTasks }: { rankedTasks: Suggestion[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openSheet = useOpenSheet();
  const freeTime = useFreeTime();
  const suggestions = filterByFreeTime(rankedTasks, freeTime.freeMin);
  const [bestSuggestion] = suggestions;
  const restartSuggestion = suggestions.find(({ stalledDayCount }) => stalledDayCount !== null);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-label={t('nextSteps.title')}
          accessibilityHint={t('nextSteps.moreHint')}
          onPress={() => openSheet(<NextStepsSheet initialChoice={freeTime.choice} />)}
          style={styles.title}
        >
          <Text variant="section" color="secondaryText">
            {t('nextSteps.title')}
          </Text>
          <Icon name="chevron-right" size={18} color="mutedText" />
        </Touchable>
        <FreeTimeChip {...freeTime} />
      </View>
      {bestSuggestion ? (
        <SuggestionRow suggestion={bestSuggestion} isPrimary />
      ) : (
        <NoSuggestionText rankedTasks={rankedTasks} />
      )}
      {restartSuggestion && restartSuggestion !== bestSuggestion && (
        <View style={styles.restart}>
          <SuggestionRow suggestion={restartSuggestion} />
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(palette => ({
  card: { paddingTop: 4, paddingBottom: 14, gap: 0 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    marginBottom: -2,
  },
  title: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 2 },
  restart: {
    marginTop: 8,
    paddingTop: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.border,
  },
}));
