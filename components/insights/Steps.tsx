import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Insight } from '../../core/insights/assess';
import { ACTIONS, type InsightAction } from '../../core/insights/kinds';
import { describeInsight } from '../../core/insights/wording';
import { useRecord } from '../../lib/cache';
import { useNow } from '../../lib/clock';
import { useWording } from '../../lib/wording';
import { Button, Icon, Row, Tag, Text } from '../kit';
import { WaitingMark } from '../offline/WaitingMark';
import { URGENCY_TONES } from './urgency';

interface StepProps {
  insight: Insight;
  onShowEvidence: () => void;
}

interface OpenStepProps extends StepProps {
  onAct: (action: InsightAction) => void;
  onMarkDone: () => void;
}

export function OpenStep({ insight, onShowEvidence, onAct, onMarkDone }: OpenStepProps): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { urgency, title, step, evidence } = describeInsight(insight, wording);
  const action = ACTIONS[insight.kind];
  return (
    <View>
      <Pressable
        role="button"
        accessibilityHint={t('insights.seeEvidence')}
        onPress={onShowEvidence}
        className="gap-1.5 px-4 pb-2 pt-4 active:bg-well"
      >
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Tag tone={URGENCY_TONES[urgency]} label={t(`insights.urgency.${urgency}`)} />
            <Text size="caption" color="muted" bold className="shrink">
              {title}
            </Text>
          </View>
          <Icon name="chevron-forward" color="muted" size="small" />
        </View>
        <Text bold>{step}</Text>
        {evidence.map((sentence) => (
          <Text key={sentence} size="caption" color="muted">
            {sentence}
          </Text>
        ))}
      </Pressable>
      <View className="flex-row flex-wrap gap-1 px-4 pb-3 pt-1">
        {action && (
          <Button
            compact
            variant={urgency === 'now' ? 'primary' : 'soft'}
            label={t(`insights.actions.${action}`)}
            onPress={() => onAct(action)}
          />
        )}
        <Button
          compact
          variant={action ? 'quiet' : 'soft'}
          label={t('insights.markDone')}
          spokenLabel={`${t('insights.markDone')}: ${title}`}
          onPress={onMarkDone}
        />
      </View>
    </View>
  );
}

export function DoneStep({ insight: { kind, done }, onShowEvidence }: StepProps): ReactNode {
  const { t, moment } = useWording();
  const now = useNow();
  const author = useRecord('staff', done?.byStaff);
  if (!done) return null;
  return (
    <Row icon="checkmark-circle" color="inRange" title={t(`insights.kinds.${kind}.title`)} onPress={onShowEvidence}>
      <Text>{done.note}</Text>
      <Text size="caption" color="muted">
        {t('insights.doneBy', { name: author?.name ?? t('insights.aColleague'), when: moment(done.at, now) })}
      </Text>
      <WaitingMark id={done.id} />
    </Row>
  );
}
