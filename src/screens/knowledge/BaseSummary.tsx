import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../../../server/src/domain/limits';
import type { KnowledgeBase } from '../../api/types';
import { AutosaveField } from '../../components/AutosaveField';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { WRAPPING_LINE_PROPS } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { autosaveBase } from '../../store/knowledge/knowledgeActions';
import { createStyles } from '../../theme/createStyles';
import { GUTTERS, RADII, SHADOWS, SIZES } from '../../theme/tokens';
import { AttachmentChips } from './AttachmentChips';

interface BaseSummaryProps {
  base: KnowledgeBase;
  isSearchable: boolean;
}

/** The top of a base: its name, description, attachments and search field. */
export function BaseSummary({ base, isSearchable }: BaseSummaryProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { store } = useWorkspace();
  const navigation = useWorkspaceNavigation();
  return (
    <View style={styles.summary}>
      <AutosaveField
        {...WRAPPING_LINE_PROPS}
        label={t('knowledge.baseName')}
        variant="pageTitle"
        maxLength={MAX_TITLE_LENGTH}
        savedValue={base.name}
        onSave={name => autosaveBase(store, base.id, { name })}
      />
      <AutosaveField
        multiline
        label={t('knowledge.description')}
        variant="control"
        color="secondaryText"
        maxLength={MAX_TEXT_LENGTH}
        savedValue={base.description ?? ''}
        onSave={text => autosaveBase(store, base.id, { description: text || null })}
      />
      <AttachmentChips baseId={base.id} />
      {isSearchable && (
        <Touchable
          aria-label={t('search.baseField')}
          onPress={() => navigation.navigate('Search', { baseId: base.id })}
          style={styles.searchField}
        >
          <Icon name="magnify" size={22} color="mutedText" />
          <Text variant="control" color="mutedText">
            {t('search.baseField')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(palette => ({
  summary: { paddingHorizontal: GUTTERS.list, paddingBottom: 12, gap: 8 },
  searchField: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    borderRadius: RADII.capsule,
    backgroundColor: palette.surface,
    boxShadow: SHADOWS.floating,
  },
}));
