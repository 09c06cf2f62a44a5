import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TIERS } from '../../../server/src/domain/tiers';
import type { User } from '../../api/types';
import { Notice } from '../../components/Notice';
import { toDateString } from '../../domain/dates';
import { useFormatters } from '../../i18n/LocaleProvider';

/** When the paid tier ends, and which tier follows it. */
export function SubscriptionSummary({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  if (user.tierExpiresAt === null) {
    return null;
  }
  const nextTier = TIERS.filter(tier => user.pausedTiers.includes(tier)).at(-1) ?? 'free';
  return (
    <Notice
      hue="green"
      icon="check-circle-outline"
      message={t('plans.expiry', {
        tier: t(`plans.tiers.${user.tier}`),
        date: formatShortDate(toDateString(new Date(user.tierExpiresAt))),
        nextTier: t(`plans.tiers.${nextTier}`),
      })}
    />
  );
}
