import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { FormRow } from '../../components/FormRow';
import { listEventLinks } from '../../domain/events/listEventLinks';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { EventValues } from './EventOptionsCard';

/** Opens the links in an event's text, such as a video call's, which a text field cannot do. */
export function EventLinksCard({ values }: { values: EventValues }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const links = listEventLinks(values);
  if (links.length === 0) {
    return null;
  }
  return (
    <RowCard>
      {links.map(({ url, host }) => (
        <FormRow
          key={host}
          icon="open-in-new"
          label={t('events.openLink')}
          value={host}
          onPress={() => openUrl(url)}
        />
      ))}
    </RowCard>
  );
}
