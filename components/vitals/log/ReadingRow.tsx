import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Limits } from '../../../core/vitals/limits';
import { counts, type Reading } from '../../../core/vitals/schema';
import { statusOf } from '../../../core/vitals/status';
import { useRecord } from '../../../lib/cache';
import { useWording } from '../../../lib/wording';
import { Divider, GroupTitle, Tag, Text } from '../../kit';
import { WaitingMark } from '../../offline/WaitingMark';
import { ReadingValue } from '../ReadingValue';
import { StatusTag } from '../StatusTag';

interface ReadingFactsProps {
  reading: Reading;
  limits: Limits;
  /** The weights that it is judged against. */
  history?: Reading[];
  when: string;
  /** Without cutting a long note short. */
  inFull?: boolean;
}

export function ReadingFacts({ reading, limits, history, when, inFull }: ReadingFactsProps): ReactNode {
  const { t } = useWording();
  const author = useRecord('staff', reading.enteredBy)?.name;
  const retractor = useRecord('staff', reading.retractedBy)?.name;
  const lines = inFull ? undefined : 2;
  const circumstances = [
    when,
    reading.timeUncertain && t('vitals.log.timeUncertain'),
    reading.context && t(`vitals.context.${reading.context}`),
    t(`vitals.log.source.${reading.source}`),
    author,
  ];
  return (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <ReadingValue reading={reading} size={inFull ? 'figure' : 'title'} struck={!counts(reading)} />
        {counts(reading) ? (
          <StatusTag status={statusOf(reading, limits, history)} metric={reading.metric} />
        ) : (
          <Tag tone="neutral" label={t('common.enteredInError')} />
        )}
      </View>
      <Text size="caption" color="muted">
        {circumstances.filter(Boolean).join(' · ')}
      </Text>
      {reading.note ? <Text numberOfLines={lines}>{reading.note}</Text> : null}
      {reading.retractionReason ? (
        <Text size="caption" color="muted" numberOfLines={lines}>
          {[`${t('common.reason')}: ${reading.retractionReason}`, retractor].filter(Boolean).join(' · ')}
        </Text>
      ) : null}
      <WaitingMark id={reading.id} />
    </View>
  );
}

interface ReadingRowProps extends Omit<ReadingFactsProps, 'when' | 'inFull'> {
  /** Given for the first row of a day. */
  heading?: string;
  closesDay: boolean;
  onPress: (id: string) => void;
}

/** A day's rows join into one card, but each is a list item of its own, so that a day of hundreds still scrolls. */
export const ReadingRow = memo(function ReadingRow({
  heading,
  closesDay,
  onPress,
  ...facts
}: ReadingRowProps): ReactNode {
  const { time } = useWording();
  return (
    <View>
      {heading ? (
        <GroupTitle aria-level={3} className="px-1 pb-2 pt-4">
          {heading}
        </GroupTitle>
      ) : (
        <Divider />
      )}
      <Pressable
        role="button"
        onPress={() => onPress(facts.reading.id)}
        className={`bg-card px-4 py-3 active:bg-well ${heading ? 'rounded-t-card' : ''} ${closesDay ? 'rounded-b-card' : ''}`}
      >
        <ReadingFacts {...facts} when={time(facts.reading.takenAt)} />
      </Pressable>
    </View>
  );
});
