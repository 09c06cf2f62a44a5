import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_AGENT_REPLY_LENGTH } from '../../../../server/src/domain/agents';
import type { Task } from '../../../api/types';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useSelector } from '../../../context/WorkspaceProvider';
import { useLocalValue } from '../../../hooks/useLocalValue';
import { selectIsAiAvailable } from '../../../store/account';
import type { AgentRun } from '../../../store/agents/assignmentSelectors';
import { createStyles } from '../../../theme/createStyles';
import { usePalette } from '../../../theme/ThemeProvider';
import { SIZES } from '../../../theme/tokens';
import { useRunCommands } from './useRunCommands';

/** The question of a paused run and the field that answers it. An unsent reply survives a restart. */
export function ReplyBox({ run, task }: { run: AgentRun; task: Task }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const isAiAvailable = useSelector(selectIsAiAvailable);
  const [draft, setDraft] = useLocalValue({ key: `agentReplyDraft:${run.id}`, defaultValue: '' });
  const { isSending, sendReply } = useRunCommands(run, task);
  const isBlank = draft.trim() === '';
  const submitReply = async (): Promise<void> => {
    if (!isBlank && (await sendReply(draft.trim()))) {
      setDraft('');
    }
  };

  return (
    <>
      <View style={styles.question}>
        <Text variant="control" selectable>
          {run.question}
        </Text>
      </View>
      {isAiAvailable && (
        <View style={styles.composer}>
          <TextField
            label={t('agents.reply')}
            placeholderTextColor={palette.secondaryText}
            value={draft}
            onChangeText={setDraft}
            maxLength={MAX_AGENT_REPLY_LENGTH}
            readOnly={isSending}
            multiline
            returnKeyType="send"
            submitBehavior="blurAndSubmit"
            onSubmitEditing={submitReply}
            style={styles.input}
          />
          <IconButton
            icon="arrow-up"
            label={t('agents.sendReply')}
            variant="primary"
            isDisabled={isBlank}
            isLoading={isSending}
            onPress={submitReply}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(palette => ({
  question: {
    marginTop: 4,
    padding: 14,
    borderRadius: 16,
    backgroundColor: palette.hues.amber.fill,
  },
  composer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginTop: 2,
    padding: 4,
    paddingLeft: 16,
    borderRadius: SIZES.button / 2,
    backgroundColor: palette.mutedSurface,
  },
  input: { flex: 1, minHeight: SIZES.touchTarget, paddingTop: 11, paddingBottom: 11 },
}));
