import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { AgentRun } from '../../../store/agents/assignmentSelectors';
import { SIZES } from '../../../theme/tokens';

const ENTRY_ICONS: Record<AgentRun['log'][number]['type'], IconName> = {
  search: 'magnify',
  read: 'file-document-outline',
  ask: 'help-circle-outline',
  reply: 'reply-outline',
  finish: 'check',
};

/** The steps of a run. They collapse once it has a result. */
export function RunLog({ run }: { run: AgentRun }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // The reply box shows the open question.
  const entries = run.state === 'needs_input' ? run.log.slice(0, -1) : run.log;
  const lines = entries.map(({ type, text }, index) => (
    <LogLine key={index} icon={ENTRY_ICONS[type]} text={text} />
  ));
  if (run.state !== 'done') {
    return lines;
  }
  const summary = t('agents.stepCount', { count: entries.length });
  return (
    <>
      <Touchable
        aria-label={summary}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <LogLine icon={isExpanded ? 'chevron-down' : 'chevron-right'} text={summary} />
      </Touchable>
      {isExpanded && lines}
    </>
  );
}

function LogLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={17} color="mutedText" />
      <Text variant="subtitle" color="mutedText" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: SIZES.touchTarget, justifyContent: 'center', marginVertical: -8 },
  line: { flexDirection: 'row', gap: 8 },
  text: { flex: 1 },
});
