import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useSession } from '../../context/SessionProvider';

/** Says why the app has returned to sign-in, unless the user signed out. */
export function SessionEndNotice(): ReactNode {
  const { t } = useTranslation();
  switch (useSession().endedSession?.reason) {
    case 'sessionExpired':
      return <Notice hue="amber" icon="clock-outline" message={t('signIn.sessionExpired')} />;
    case 'accountDeleted':
      return <Notice hue="gray" icon="trash-can-outline" message={t('signIn.accountDeleted')} />;
    default:
      return null;
  }
}
