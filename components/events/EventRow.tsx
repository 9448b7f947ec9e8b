import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Occurrence } from '../../core/events/occurrences';
import type { CareEvent } from '../../core/events/schema';
import { dateIn } from '../../core/time/zones';
import { useRecord } from '../../lib/cache';
import { now } from '../../lib/clock';
import { useWording } from '../../lib/wording';
import { Row, Text, type IconName } from '../kit';
import { WaitingMark } from '../offline/WaitingMark';

const ICONS: Record<CareEvent['type'], IconName> = {
  birthday: 'gift-outline',
  counselling: 'chatbubbles-outline',
  consultation: 'medkit-outline',
  other: 'calendar-outline',
};

/** `dated` is for a list that is not already grouped by day. */
export function EventRow({ occurrence, dated }: { occurrence: Occurrence; dated?: boolean }): ReactNode {
  const { event, start, end } = occurrence;
  const { t, time, moment, facility } = useWording();
  const count = event.patientIds.length;
  const only = useRecord('patient', count === 1 ? event.patientIds[0] : null);
  const oneDay = dateIn(start, facility.timeZone) === dateIn(end, facility.timeZone);
  const when = `${dated || !oneDay ? moment(start, now()) : time(start)} – ${oneDay ? time(end) : moment(end, now())}`;
  const who = only?.name ?? (count ? t('events.patients', { count }) : t('events.wholeHome'));
  const repeat = event.repeat === 'none' ? [] : [t(`events.repeat.${event.repeat}`)];
  return (
    <Row icon={ICONS[event.type]} title={event.title} detail={when} onPress={() => router.push(`/events/${event.id}`)}>
      <Text size="caption" color="muted">
        {[t(`events.type.${event.type}`), who, ...repeat].join(' · ')}
      </Text>
      <WaitingMark id={event.id} />
    </Row>
  );
}
