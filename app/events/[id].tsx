import type { ReactNode } from 'react';
import { EventForm } from '../../components/events/EventForm';
import { RoutedRecord } from '../../components/shell/RoutedRecord';
import { useWording } from '../../lib/wording';

export default function EditEventRoute(): ReactNode {
  const { t } = useWording();
  return (
    <RoutedRecord type="event" title={t('events.edit')} goneMessage={t('events.gone')}>
      {(event) => <EventForm key={event.id} event={event} />}
    </RoutedRecord>
  );
}
