import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type FlatList } from 'react-native';
import type { Stop } from '../../../core/vitals/round';
import { recheckDueAt, statusOf } from '../../../core/vitals/status';
import { formatReading } from '../../../core/vitals/wording';
import { useChart } from '../../../lib/cache';
import { useNow } from '../../../lib/clock';
import { useWording } from '../../../lib/wording';
import { Card, GroupTitle, List, Row, Tag, Text } from '../../kit';
import { WaitingMark } from '../../offline/WaitingMark';
import { useLookAlikes, whereabouts } from '../../patients/usePatientLine';
import { recheckText } from '../LowGlucoseStep';
import { StatusTag } from '../StatusTag';

function StopRow({ stop: { patient, reading, skipped }, onPress }: { stop: Stop; onPress: () => void }): ReactNode {
  const wording = useWording();
  const now = useNow();
  const history = useChart(patient.id).data.reading;
  const recheckAt = recheckDueAt(patient);
  return (
    <Card flush>
      <Row
        title={patient.name}
        detail={whereabouts(patient, useLookAlikes().has(patient.id), wording)}
        icon={reading ? 'checkmark-circle' : 'ellipse-outline'}
        color={reading ? 'primary' : 'outline'}
        trailing={skipped && !reading && <Tag tone="neutral" label={wording.t('vitals.round.skipped')} />}
        onPress={onPress}
      >
        {reading && (
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text bold>{formatReading(reading, wording)}</Text>
            <StatusTag status={statusOf(reading, patient.limits, history)} metric={reading.metric} />
            <WaitingMark id={reading.id} />
          </View>
        )}
        {recheckAt && (
          <Text size="caption" color="low" bold>
            {recheckText(recheckAt, now, wording)}
          </Text>
        )}
      </Row>
    </Card>
  );
}

interface StopListProps {
  stops: Stop[];
  currentId: string | null;
  header: ReactElement;
  /** How much of the header's end is the fields being typed in. */
  fieldsHeight: number;
  onChoose: (patientId: string) => void;
}

/** Who is left, then who is done. */
export function StopList({ stops, currentId, header, fieldsHeight, onChoose }: StopListProps): ReactNode {
  const { t } = useWording();
  const list = useRef<FlatList<Stop>>(null);
  const [height, setHeight] = useState(Infinity);
  const [headerHeight, setHeaderHeight] = useState(0);
  // Banners and the keypad can leave less room than the header takes, and nobody should type unseen digits.
  const offset = currentId ? Math.max(0, headerHeight - Math.max(height, fieldsHeight)) : 0;
  useEffect(() => list.current?.scrollToOffset({ offset, animated: false }), [currentId, offset]);
  const left = stops.filter(({ reading }) => !reading);
  const done = stops.filter(({ reading }) => reading);
  return (
    <List
      ref={list}
      data={[...left, ...done]}
      keyExtractor={({ patient }) => patient.id}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      ListHeaderComponent={
        <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>{header}</View>
      }
      renderItem={({ item }) => (
        <View className="gap-3">
          {item === left[0] && (
            <GroupTitle className="px-1 pt-2">{t('vitals.round.left', { count: left.length })}</GroupTitle>
          )}
          {item === done[0] && (
            <GroupTitle className="px-1 pt-2">{t('vitals.round.done', { count: done.length })}</GroupTitle>
          )}
          <StopRow stop={item} onPress={() => onChoose(item.patient.id)} />
        </View>
      )}
    />
  );
}
