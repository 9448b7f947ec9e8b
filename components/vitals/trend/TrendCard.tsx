import { memo, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Wording } from '../../../core/languages/wording';
import { isWithin } from '../../../core/time/instants';
import type { CalendarDate } from '../../../core/time/zones';
import type { Limits } from '../../../core/vitals/limits';
import { plotOf } from '../../../core/vitals/plot';
import type { Reading, ReadingContext } from '../../../core/vitals/schema';
import { figuresOf, judgeAll, lastDays, TREND_DAYS, type Figures, type Judged } from '../../../core/vitals/trend';
import type { Metric } from '../../../core/vitals/units';
import { formatLimits, formatReading } from '../../../core/vitals/wording';
import { useWording } from '../../../lib/wording';
import { Card, PickerField, Segments, Text } from '../../kit';
import { contextOptions } from '../choices';
import { dateTicks, HOUR_TICKS } from './axes';
import { TrendChart } from './TrendChart';
import { TrendFigures } from './TrendFigures';

interface TrendCardProps {
  history: Reading[];
  metric: Metric;
  limits: Limits;
  today: CalendarDate;
}

const VIEWS = ['byDate', 'byTime'] as const;

function spokenSummary(shown: Judged[], { tally }: Figures, days: number, wording: Wording): string {
  const readings = shown.map(({ reading }) => reading);
  const latest = readings.at(-1);
  if (!latest) return '';
  const lowest = readings.reduce((least, reading) => (reading.value1 < least.value1 ? reading : least));
  const highest = readings.reduce((most, reading) => (reading.value1 > most.value1 ? reading : most));
  return wording.t('vitals.trend.spoken', {
    ...tally,
    days,
    metric: wording.t(`vitals.metric.${latest.metric}`),
    readings: readings.length,
    lowest: formatReading(lowest, wording),
    highest: formatReading(highest, wording),
    latest: formatReading(latest, wording),
  });
}

export const TrendCard = memo(function TrendCard({ history, metric, limits, today }: TrendCardProps): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const [days, setDays] = useState<number>(TREND_DAYS[0]);
  const [view, setView] = useState<(typeof VIEWS)[number]>('byDate');
  const [filter, setFilter] = useState<ReadingContext | 'every'>('every');
  const context = metric === 'glucose' ? filter : 'every';
  const byTimeOfDay = metric === 'glucose' && view === 'byTime';

  const all = useMemo(() => judgeAll(history, metric, limits), [history, metric, limits]);
  const { figures, ...chart } = useMemo(() => {
    const { timeZone } = wording.facility;
    const period = lastDays(days, today, timeZone);
    const judged = context === 'every' ? all : all.filter(({ reading }) => reading.context === context);
    const shown = judged.filter(({ reading }) => isWithin(reading.takenAt, period));
    const figures = figuresOf(shown, metric);
    return {
      figures,
      plot: plotOf({ judged, metric, limits, period, timeZone, byTimeOfDay }),
      xTicks: byTimeOfDay ? HOUR_TICKS : dateTicks(period, wording),
      spokenSummary: spokenSummary(shown, figures, days, wording),
    };
  }, [all, metric, limits, days, today, context, byTimeOfDay, wording]);

  const legend = [
    t('vitals.entry.limits', { limits: formatLimits(limits, metric, wording) }),
    chart.plot.averaged && t('vitals.trend.averaged'),
  ];
  return (
    <Card>
      <Segments
        label={t('vitals.trend.period')}
        options={TREND_DAYS.map((count) => ({ value: `${count}`, label: t('vitals.trend.days', { count }) }))}
        value={`${days}`}
        onChange={(count) => setDays(Number(count))}
      />
      {figures.count === 0 ? (
        <Text color="muted" className="py-8 text-center">
          {t('vitals.trend.empty', { count: days })}
        </Text>
      ) : (
        <>
          <TrendFigures figures={figures} metric={metric} />
          <TrendChart {...chart} metric={metric} />
          <Text size="caption" color="muted">
            {legend.filter(Boolean).join('. ')}
          </Text>
        </>
      )}
      {metric === 'glucose' && (
        <View className="gap-3">
          <Segments
            label={t('vitals.trend.view')}
            options={VIEWS.map((value) => ({ value, label: t(`vitals.trend.${value}`) }))}
            value={view}
            onChange={setView}
          />
          <PickerField
            label={t('vitals.trend.filter')}
            options={[{ value: 'every', label: t('vitals.trend.everyContext') }, ...contextOptions(t)]}
            value={filter}
            onChange={setFilter}
          />
        </View>
      )}
    </Card>
  );
});
