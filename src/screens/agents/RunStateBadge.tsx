import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import type { AgentRun } from '../../store/agents/assignmentSelectors';
import type { Hue } from '../../theme/palette';

const STATE_HUES: Record<AgentRun['state'], Hue> = {
  queued: 'gray',
  running: 'violet',
  needs_input: 'amber',
  done: 'green',
  failed: 'red',
};

export function RunStateBadge({ state }: Pick<AgentRun, 'state'>): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`agents.states.${state}`)} hue={STATE_HUES[state]} />;
}
