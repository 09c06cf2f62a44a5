import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';
import { ChipRow } from './Chip';

export function ViewOnlyBadge(): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <Badge icon="eye-outline" label={t('common.viewOnly')} />
    </ChipRow>
  );
}
