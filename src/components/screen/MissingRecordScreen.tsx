import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

/** Replaces a detail screen whose record was deleted or is no longer shared. */
export function MissingRecordScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="file-hidden"
          title={t('common.missingTitle')}
          message={t('common.missingMessage')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
