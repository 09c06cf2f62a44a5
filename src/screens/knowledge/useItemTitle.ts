import { useTranslation } from 'react-i18next';
import type { KnowledgeItem } from '../../api/types';
import { useSelector } from '../../context/WorkspaceProvider';
import { selectItemTitle } from '../../store/knowledge/knowledgeSelectors';

export function useItemTitle(item: KnowledgeItem): string {
  const { t } = useTranslation();
  return useSelector(state => selectItemTitle(state, item)) || t('common.untitled');
}
