import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Task } from '../../../api/types';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { AgentRun } from '../../../store/agents/assignmentSelectors';
import { SIZES } from '../../../theme/tokens';
import { ReplyBox } from './ReplyBox';
import { RunLog } from './RunLog';

interface RunCardProps extends PropsWithChildren {
  task: Task;
  /** Undefined until the assignment has synced. */
  run: AgentRun | undefined;
  leading?: ReactNode;
  title: string;
  trailing: ReactNode;
  onTitlePress: () => void;
}

/** A run's heading, log and open question, followed by `children`. */
export function RunCard({
  task,
  run,
  leading,
  title,
  trailing,
  onTitlePress,
  children,
}: RunCardProps): ReactNode {
  return (
    <Card>
      <Touchable onPress={onTitlePress} style={[styles.heading, !leading && styles.textHeading]}>
        {leading}
        <Text variant="cardTitle" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {trailing}
      </Touchable>
      {run && <RunLog run={run} />}
      {run?.state === 'needs_input' && <ReplyBox run={run} task={task} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 12 },
  // The touch target extends into the card's padding.
  textHeading: { marginVertical: -10, paddingVertical: 10 },
  title: { flex: 1 },
});
