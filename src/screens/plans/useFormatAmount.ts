import { useTranslation } from 'react-i18next';
import type { LimitName } from '../../../server/src/domain/tiers';
import { useFormatters } from '../../i18n/LocaleProvider';

/** Returns a function that formats an amount of a limit with its unit: "1,500", "600 min" or "25 GB". */
export function useFormatAmount(): (limitName: LimitName, amount: number) => string {
  const { t } = useTranslation();
  const { locale, formatStorage } = useFormatters();
  return (limitName, amount) => {
    switch (limitName) {
      case 'aiRequests':
        return amount.toLocaleString(locale);
      case 'transcriptionMinutes':
        return t('plans.minutes', { amount });
      case 'storageMb':
        return formatStorage(amount);
    }
  };
}
