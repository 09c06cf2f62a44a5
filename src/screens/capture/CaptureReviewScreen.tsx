import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { Text } from '../../components/Text';
import { type Toast, useShowToast } from '../../components/ToastProvider';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { isDraftBlank } from '../../domain/capture/drafts';
import type { ScreenProps } from '../../navigation/routes';
import {
  discardCapture,
  removeDraft,
  saveCapture,
  updateDraft,
} from '../../store/captures/captureActions';
import { selectCapture } from '../../store/captures/captureSelectors';
import type { Undo } from '../../store/tasks/taskActions';
import { createStyles } from '../../theme/createStyles';
import { DraftCard } from './DraftCard';

export function CaptureReviewScreen({
  route,
  navigation,
}: ScreenProps<'CaptureReview'>): ReactNode {
  const { captureId } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const { store } = useWorkspace();
  const showToast = useShowToast();
  const capture = useSelector(state => selectCapture(state, captureId));
  const [isClosing, setIsClosing] = useState(false);

  const buildUndoToast = (message: string, undo: Undo): Toast => ({
    message,
    actions: [{ label: t('common.undo'), onPress: undo }],
  });
  const closeWithToast = (toast: Toast): void => {
    setIsClosing(true);
    navigation.goBack();
    showToast(toast);
  };

  if (!capture || (capture.state !== 'draft' && !isClosing)) {
    return (
      <Screen title={t('capture.review.title')} leading="close">
        <ScreenScrollView>
          <EmptyState
            icon="check-all"
            title={t('capture.review.finishedTitle')}
            message={t('capture.review.finishedMessage')}
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('capture.review.title')}
      leading="close"
      footer={
        <>
          <Button
            label={t('capture.review.discard')}
            variant="secondary"
            isDisabled={isClosing}
            onPress={() =>
              closeWithToast(
                buildUndoToast(t('capture.review.discarded'), discardCapture(store, captureId)),
              )
            }
          />
          <Button
            label={t('capture.review.saveAll')}
            isWide
            isDisabled={isClosing || capture.drafts.every(isDraftBlank)}
            onPress={() =>
              closeWithToast({
                message: t('capture.review.saved', { count: saveCapture(store, captureId) }),
              })
            }
          />
        </>
      }
    >
      <ScreenScrollView>
        <Text
          selectable
          variant="control"
          color="secondaryText"
          numberOfLines={8}
          style={styles.input}
        >
          {capture.input}
        </Text>
        {capture.drafts.map(draft => (
          <DraftCard
            key={draft.id}
            draft={draft}
            onChange={changes => updateDraft(store, captureId, draft.id, changes)}
            onRemove={() =>
              showToast(buildUndoToast(t('common.deleted'), removeDraft(store, captureId, draft)))
            }
          />
        ))}
        <Text variant="subtitle" color="mutedText" align="center">
          {t(capture.drafts.length > 0 ? 'capture.review.hint' : 'capture.review.empty')}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createStyles(palette => ({
  input: {
    marginHorizontal: 4,
    paddingLeft: 12,
    borderLeftWidth: 3,
    borderLeftColor: palette.border,
  },
}));
