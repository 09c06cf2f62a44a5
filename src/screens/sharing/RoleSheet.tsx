import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Share } from '../../api/types';
import { OptionSheet } from '../../components/sheet/OptionSheet';
import { useCloseSheet } from '../../components/sheet/sheetContexts';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';

interface RoleSheetProps {
  title: string;
  value: Share['role'];
  onSelect: (role: Share['role']) => void;
  onRemove?: () => void;
}

const ROLES = [
  { value: 'editor', icon: 'pencil-outline' },
  { value: 'viewer', icon: 'eye-outline' },
] as const;

export function RoleSheet({ onRemove, ...sheetProps }: RoleSheetProps): ReactNode {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const options = ROLES.map(option => ({ ...option, label: t(`projects.roles.${option.value}`) }));

  return (
    <>
      <OptionSheet {...sheetProps} options={options} />
      <Text variant="subtitle" color="mutedText">
        {t('sharing.rolesHint')}
      </Text>
      {onRemove && (
        <TextButton
          icon="account-remove-outline"
          label={t('sharing.remove')}
          color="danger"
          onPress={() => {
            closeSheet();
            onRemove();
          }}
        />
      )}
    </>
  );
}
