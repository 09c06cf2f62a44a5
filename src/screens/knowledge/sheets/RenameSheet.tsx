import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_TITLE_LENGTH } from '../../../../server/src/domain/limits';
import { AutosaveField } from '../../../components/AutosaveField';
import { RowCard } from '../../../components/Card';
import { useCloseSheet } from '../../../components/sheet/sheetContexts';
import { SheetHeader } from '../../../components/sheet/SheetHeader';
import { useSelector } from '../../../context/WorkspaceProvider';
import type { WorkspaceState } from '../../../store/workspaceStore';
import { SIZES } from '../../../theme/tokens';

interface RenameSheetProps {
  selectName: (state: WorkspaceState) => string | undefined;
  onSave: (name: string) => void;
}

export function RenameSheet({ selectName, onSave }: RenameSheetProps): ReactNode {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const name = useSelector(selectName);
  return (
    <>
      <SheetHeader title={t('knowledge.rename')} hasDoneButton />
      <RowCard isMuted>
        <AutosaveField
          autoFocus
          label={t('knowledge.name')}
          maxLength={MAX_TITLE_LENGTH}
          returnKeyType="done"
          savedValue={name ?? ''}
          onSave={onSave}
          onSubmitEditing={closeSheet}
          style={styles.input}
        />
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({ input: { minHeight: SIZES.formRow } });
