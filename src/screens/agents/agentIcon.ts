import { TARGET_ICONS } from '../knowledge/baseIcons';

export const AGENT_ICON = TARGET_ICONS.agent;
