import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_AGENT_REPLY_LENGTH } from '../../../../server/src/domain/agents';
import type { Task } from '../../../api/types';
import { Composer } from '../../../components/Composer';
import { Text } from '../../../components/Text';
import { useSelector } from '../../../context/WorkspaceProvider';
import { useLocalValue } from '../../../hooks/useLocalValue';
import { selectIsAiAvailable } from '../../../store/account';
import type { AgentRun } from '../../../store/agents/assignmentSelectors';
import { createStyles } from '../../../theme/createStyles';
import { useRunCommands } from './useRunCommands';

/** The question of a paused run and the field that answers it. An unsent reply survives a restart. */
export function ReplyBox({ run, task }: { run: AgentRun; task: Task }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isAiAvailable = useSelector(selectIsAiAvailable);
  const [draft, setDraft] = useLocalValue({ key: `agentReplyDraft:${run.id}`, defaultValue: '' });
  const { isSending, sendReply } = useRunCommands(run, task);
  const submitReply = async (reply: string): Promise<void> => {
    if (await sendReply(reply)) {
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
        <Composer
          variant="muted"
          multiline
          label={t('agents.reply')}
          sendLabel={t('agents.sendReply')}
          maxLength={MAX_AGENT_REPLY_LENGTH}
          readOnly={isSending}
          isSending={isSending}
          value={draft}
          onChangeText={setDraft}
          onSend={submitReply}
        />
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
}));
