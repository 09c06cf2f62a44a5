import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../../../server/src/domain/limits';
import type { KnowledgeBase } from '../../api/types';
import { AutosaveField } from '../../components/AutosaveField';
import { Capsule } from '../../components/Capsule';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { WRAPPING_LINE_PROPS } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { autosaveBase } from '../../store/knowledge/knowledgeActions';
import { GUTTERS } from '../../theme/tokens';
import { AttachmentChips } from './AttachmentChips';

interface BaseSummaryProps {
  base: KnowledgeBase;
  isSearchable: boolean;
}

/** The top of a base: its name, description, attachments and search field. */
export function BaseSummary({ base, isSearchable }: BaseSummaryProps): ReactNode {
  const { t } = useTranslation();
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
        >
          <Capsule variant="floating">
            <Icon name="magnify" color="mutedText" />
            <Text color="mutedText">{t('search.baseField')}</Text>
          </Capsule>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: GUTTERS.list, paddingBottom: 12, gap: 8 },
});
