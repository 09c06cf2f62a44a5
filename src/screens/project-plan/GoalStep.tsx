import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_TEXT_LENGTH } from '../../../server/src/domain/limits';
import { Button } from '../../components/Button';
import { Caption, Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ProgressRow } from '../../components/ProgressRow';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { SkeletonRows } from '../../components/SkeletonRows';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import type { AsyncAction } from '../../hooks/useAsyncAction';

interface GoalStepProps {
  goal: string;
  request: AsyncAction<[]>;
  onChangeGoal: (goal: string) => void;
  onSubmit: () => void;
}

export function GoalStep({ goal, request, onChangeGoal, onSubmit }: GoalStepProps): ReactNode {
  const { t } = useTranslation();
  const footer = request.isRunning ? (
    <ProgressRow variant="floating" message={t('projectPlan.drafting')} onCancel={request.cancel} />
  ) : (
    <Button
      icon="creation-outline"
      label={t(request.errorCode ? 'common.retry' : 'projectPlan.draft')}
      isWide
      isDisabled={goal.trim() === ''}
      onPress={onSubmit}
    />
  );

  return (
    <Screen title={t('projectPlan.title')} leading="close" footer={footer}>
      <ScreenScrollView>
        <Card>
          <Text variant="cardTitle">{t('projectPlan.question')}</Text>
          <TextField
            multiline
            autoFocus
            label={t('projects.goal')}
            placeholder={t('projectPlan.placeholder')}
            maxLength={MAX_TEXT_LENGTH}
            readOnly={request.isRunning}
            value={goal}
            onChangeText={onChangeGoal}
            style={styles.goal}
          />
        </Card>
        {request.errorMessage !== null && <Notice message={request.errorMessage} />}
        {request.isRunning ? <SkeletonRows isFlush /> : <Caption>{t('projectPlan.hint')}</Caption>}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ goal: { minHeight: 88 } });
