import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_TITLE_LENGTH } from '../../../server/src/domain/limits';
import { Caption, Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { TextField, WRAPPING_LINE_PROPS } from '../../components/TextField';
import { useFormatters } from '../../i18n/LocaleProvider';
import type { TaskDraft } from './planDraft';

interface PlanSummaryProps {
  title: string;
  goal: string;
  tasks: TaskDraft[];
  /** Without it the title is read-only. */
  onChangeTitle?: (title: string) => void;
}

export function PlanSummary({ title, goal, tasks, onChangeTitle }: PlanSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const totalMinutes = tasks.reduce((sum, task) => sum + (task.estimateMin ?? 0), 0);
  const captionParts = [
    t('projectPlan.taskCount', { count: tasks.length }),
    totalMinutes > 0 && t('projectPlan.aboutDuration', { duration: formatDuration(totalMinutes) }),
    t('projectPlan.notSaved'),
  ];
  return (
    <View style={styles.summary}>
      <Card>
        <TextField
          {...WRAPPING_LINE_PROPS}
          label={t('projects.name')}
          variant="cardTitle"
          maxLength={MAX_TITLE_LENGTH}
          readOnly={!onChangeTitle}
          value={title}
          onChangeText={onChangeTitle}
        />
        <Text variant="subtitle" color="mutedText" numberOfLines={4}>
          {goal}
        </Text>
      </Card>
      <Caption>{captionParts.filter(Boolean).join(' · ')}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: 12, paddingBottom: 12 } });
