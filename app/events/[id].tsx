import type { ReactNode } from 'react';
import { EventForm } from '../../components/events/EventForm';
import { RoutedRecord } from '../../components/shell/RoutedRecord';

export default function EditEventRoute(): ReactNode {
  return <RoutedRecord type="event">{(event) => <EventForm key={event.id} event={event} />}</RoutedRecord>;
}
