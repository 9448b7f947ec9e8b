import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Instant } from '../../core/time/instants';
import type { Limits } from '../../core/vitals/limits';
import type { Reading } from '../../core/vitals/schema';
import { isStale, latestOf, statusOf, type Level } from '../../core/vitals/status';
import { METRICS, shownUnit, type Metric } from '../../core/vitals/units';
import { formatReadingValue, formatStatus } from '../../core/vitals/wording';
import { useWording } from '../../lib/wording';
import { Text } from '../kit';

interface VitalTilesProps {
  history: Reading[];
  limits: Limits;
  now: Instant;
  value: Metric;
  onChange: (metric: Metric) => void;
}

const UNREMARKABLE: Level[] = ['inRange', 'unjudged'];

/** The three vitals at a glance. Tiles wrap and never shrink, since 128/75 broken over two lines reads as 128/7. */
export function VitalTiles({ history, limits, now, value, onChange }: VitalTilesProps): ReactNode {
  const wording = useWording();
  const { t } = wording;

  /** The unit, and a word when the value is old or out of range. */
  function remarkOn(latest: Reading): { unit: string; word?: string; color: 'muted' | 'low' | 'high' } {
    const status = statusOf(latest, limits, history);
    const unit = latest.beyondRange ? '' : shownUnit(latest.metric, wording.facility);
    if (isStale(latest, now)) return { unit, word: t('vitals.stale'), color: 'muted' };
    if (UNREMARKABLE.includes(status.level)) return { unit, color: 'muted' };
    return { unit, word: formatStatus(status, latest.metric, wording), color: status.level === 'low' ? 'low' : 'high' };
  }

  return (
    <View role="tablist" aria-label={t('vitals.latest.label')} className="flex-row flex-wrap gap-2">
      {METRICS.map((metric) => {
        const latest = latestOf(history, metric);
        const remark = latest && remarkOn(latest);
        return (
          <Pressable
            key={metric}
            role="tab"
            aria-selected={metric === value}
            onPress={() => onChange(metric)}
            className={`min-h-touch grow basis-auto rounded-field border-2 px-2.5 py-1.5 active:opacity-70 ${metric === value ? 'border-primary bg-card' : 'border-transparent bg-well'}`}
          >
            <Text size="caption" bold color={metric === value ? 'primary' : 'muted'}>
              {t(`vitals.shortMetric.${metric}`)}
            </Text>
            <Text size="lead" bold color={latest && !isStale(latest, now) ? 'ink' : 'muted'}>
              {latest ? formatReadingValue(latest, wording) : '–'}
            </Text>
            {remark?.unit ? (
              <Text size="caption" color="muted">
                {remark.unit}
              </Text>
            ) : null}
            {remark?.word && (
              <Text size="caption" color={remark.color} bold>
                {remark.word}
              </Text>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}
