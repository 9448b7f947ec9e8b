import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatShares, type Figures } from '../../../core/vitals/trend';
import { shownUnit, type Metric } from '../../../core/vitals/units';
import { formatChange, formatValue } from '../../../core/vitals/wording';
import { useWording } from '../../../lib/wording';
import { Text } from '../../kit';

const SHARES = [
  { part: 'below', color: 'low', fill: 'bg-low' },
  { part: 'within', color: 'inRange', fill: 'bg-in-range' },
  { part: 'above', color: 'high', fill: 'bg-high' },
] as const;

function Figure({ name, value, unit }: { name: string; value: string; unit?: string }): ReactNode {
  return (
    <View accessible>
      <Text size="caption" color="muted">
        {name}
      </Text>
      <Text size="title">
        {value}
        {unit ? <Text size="caption" color="muted">{` ${unit}`}</Text> : null}
      </Text>
    </View>
  );
}

function Shares({ tally }: Pick<Figures, 'tally'>): ReactNode {
  const { t } = useWording();
  if (tally.below + tally.within + tally.above === 0) return null;
  const shares = formatShares(tally);
  return (
    <View accessible className="gap-1.5">
      <Text size="caption" color="muted">
        {t('vitals.trend.shares')}
      </Text>
      <View className="h-2 flex-row gap-0.5 overflow-hidden rounded-full">
        {SHARES.map(
          ({ part, fill }) =>
            tally[part] > 0 && <View key={part} className={`min-w-1 ${fill}`} style={{ flex: tally[part] }} />,
        )}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        {SHARES.map(({ part, color }) => (
          <Text key={part} size="caption" bold color={tally[part] > 0 ? color : 'muted'}>
            {t(`vitals.trend.${part}`, {
              share: t('vitals.trend.percent', { value: shares[part] }),
            })}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function TrendFigures({ figures, metric }: { figures: Figures; metric: Metric }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { count, mean, meanDiastolic, cvPct, change, tally } = figures;
  const average = [mean, meanDiastolic].flatMap((value) => (value === null ? [] : formatValue(value, metric, wording)));
  return (
    <>
      <View className="flex-row flex-wrap gap-x-6 gap-y-2">
        <Figure name={t('vitals.trend.average')} value={average.join('/')} unit={shownUnit(metric, wording.facility)} />
        <Figure name={t('vitals.trend.count')} value={`${count}`} />
        {cvPct !== null && (
          <Figure
            name={t('vitals.trend.variability')}
            value={t('vitals.trend.percent', { value: Math.round(cvPct) })}
          />
        )}
        {change !== null && <Figure name={t('vitals.trend.change')} value={formatChange(change, metric, wording)} />}
      </View>
      <Shares tally={tally} />
    </>
  );
}
