import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { evidenceOf } from '../../core/insights/assess';
import type { Evidence } from '../../core/insights/finding';
import { describeEvidence, tellingParts } from '../../core/insights/wording';
import { dateIn } from '../../core/time/zones';
import type { Limits } from '../../core/vitals/limits';
import { statusOf } from '../../core/vitals/status';
import { now } from '../../lib/clock';
import { useWording } from '../../lib/wording';
import { Button, GroupTitle, Icon, Sheet, Tag, Text, type IconName } from '../kit';
import { usePatientLine } from '../patients/usePatientLine';
import { StatusTag } from '../vitals/StatusTag';
import type { InsightSheetProps } from './MarkDoneSheet';
import { URGENCY_TONES } from './urgency';

const RECORDS_AT_A_TIME = 25;

const ICONS = {
  glucose: 'water-outline',
  bp: 'heart-outline',
  weight: 'scale-outline',
  meal: 'restaurant-outline',
  dose: 'medkit-outline',
  change: 'swap-horizontal-outline',
  fall: 'warning-outline',
} satisfies Record<string, IconName>;

function EvidenceRow({ record, limits }: { record: Evidence; limits: Limits }): ReactNode {
  const wording = useWording();
  const { t, moment, day, facility } = wording;
  const reading = record.type === 'reading' ? record.reading : null;
  const hasTime = record.type !== 'meal' && record.type !== 'change';
  const details = [
    hasTime ? moment(record.at, now()) : day(dateIn(record.at, facility.timeZone), now()),
    reading?.timeUncertain && t('insights.records.timeUncertain'),
    reading?.context && t(`vitals.context.${reading.context}`),
  ];
  return (
    <View className="flex-row items-center gap-3">
      <Icon name={ICONS[record.type === 'reading' ? record.reading.metric : record.type]} color="muted" />
      <View className="flex-1">
        <Text bold>{describeEvidence(record, wording)}</Text>
        <Text size="caption" color="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {reading && reading.metric !== 'weight' && (
        <StatusTag status={statusOf(reading, limits)} metric={reading.metric} />
      )}
    </View>
  );
}

export function EvidenceSheet({ patient, insight, onClose }: InsightSheetProps): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const [shown, setShown] = useState(RECORDS_AT_A_TIME);
  const records = evidenceOf(insight);
  return (
    <Sheet title={t(`insights.kinds.${insight.kind}.title`)} subtitle={usePatientLine(patient)} onClose={onClose}>
      {!insight.done && <Tag tone={URGENCY_TONES[insight.urgency]} label={t(`insights.urgency.${insight.urgency}`)} />}
      {tellingParts(insight).map(({ kind, explain }) => (
        <View key={kind} className="gap-1">
          <Text bold>{t(`insights.kinds.${kind}.step`)}</Text>
          <Text color="muted">{explain(wording)}</Text>
        </View>
      ))}
      {records.length > 0 && <GroupTitle className="pt-1">{t('insights.records.title')}</GroupTitle>}
      {records.slice(0, shown).map((record) => (
        <EvidenceRow key={record.key} record={record} limits={patient.limits} />
      ))}
      {records.length > shown && (
        <Button
          compact
          variant="soft"
          label={t('insights.records.earlier')}
          onPress={() => setShown(shown + RECORDS_AT_A_TIME)}
        />
      )}
      <Text size="caption" color="muted">
        {t('insights.disclaimer')}
      </Text>
    </Sheet>
  );
}
