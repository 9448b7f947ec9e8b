import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { upcomingOccurrences } from '../../core/events/occurrences';
import type { Patient } from '../../core/patients/schema';
import { useRecords } from '../../lib/cache';
import { useToday } from '../../lib/today';
import { useWording } from '../../lib/wording';
import { AddButton, Card, EmptyState, List, Loaded } from '../kit';
import { EventRow } from './EventRow';

export function EventsTab({ patient }: { patient: Patient }): ReactNode {
  const { t, facility } = useWording();
  const events = useRecords('event');
  const today = useToday();
  const upcoming = useMemo(() => {
    const own = events.data.filter(({ patientIds }) => patientIds.includes(patient.id));
    return upcomingOccurrences(own, today, facility.timeZone);
  }, [events.data, patient.id, today, facility.timeZone]);
  const add = { label: t('events.add'), onPress: () => router.push(`/events/new?patientId=${patient.id}`) };

  return (
    <Loaded query={events}>
      {() => (
        <View className="flex-1">
          <List
            data={upcoming}
            keyExtractor={({ event }) => event.id}
            renderItem={({ item }) => (
              <Card flush>
                <EventRow dated occurrence={item} />
              </Card>
            )}
            ListEmptyComponent={
              <EmptyState
                icon="calendar-outline"
                title={t('events.none')}
                message={t('events.noneHint')}
                action={{ ...add, icon: 'add' }}
              />
            }
          />
          {upcoming.length > 0 && <AddButton {...add} />}
        </View>
      )}
    </Loaded>
  );
}
