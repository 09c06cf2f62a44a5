import { useTranslation } from 'react-i18next';
import type { Option } from '../../../components/OptionList';
import { getPriorityColor } from '../../../theme/palette';
import { usePalette } from '../../../theme/ThemeProvider';

/** Indexed by priority. */
const PRIORITY_NAMES = ['none', 'low', 'medium', 'high'] as const;

/** Returns a function that gives the label, icon and colour of a priority. */
export function useDescribePriority(): (priority: number) => Required<Option<number>> {
  const { t } = useTranslation();
  const palette = usePalette();
  return priority => ({
    value: priority,
    label: t(`tasks.priorities.${PRIORITY_NAMES[priority] ?? 'none'}`),
    icon: priority > 0 ? 'flag' : 'flag-outline',
    iconTint: getPriorityColor(palette, priority),
  });
}
