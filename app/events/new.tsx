import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EventForm } from '../../components/events/EventForm';

export default function NewEventRoute(): ReactNode {
  const { date, patientId } = useLocalSearchParams<{ date?: string; patientId?: string }>();
  return <EventForm date={date} patientId={patientId} />;
}
