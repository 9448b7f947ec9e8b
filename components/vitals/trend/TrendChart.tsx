import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { nearestMark, projectionOf } from '../../../core/vitals/drawing';
import { extentOf, type Mark, type Plot } from '../../../core/vitals/plot';
import type { Metric } from '../../../core/vitals/units';
import { formatReading, formatStatus } from '../../../core/vitals/wording';
import { now } from '../../../lib/clock';
import { useTheme } from '../../../lib/theme';
import { MAX_WIDTH } from '../../../lib/theme/tokens';
import { useWording } from '../../../lib/wording';
import { Text } from '../../kit';
import { valueTicks, type Ticks } from './axes';
import { PlotDrawing, type Layout } from './PlotDrawing';

interface TrendChartProps {
  plot: Plot;
  metric: Metric;
  xTicks: Ticks;
  spokenSummary: string;
}

const HEIGHT = 220;
const INSET = { left: 36, right: 6, top: 10, bottom: 28 };
/** The page's and the card's padding. A good first guess at the width saves drawing the chart twice. */
const SURROUND = 64;

/** In a browser the pager would take a finger drawn along the chart for a swipe. */
const keepFromPager = (event: GestureResponderEvent): void => event.stopPropagation();

export function TrendChart({ plot, metric, xTicks, spokenSummary }: TrendChartProps): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { scale } = useTheme();
  const guess = Math.min(useWindowDimensions().width, MAX_WIDTH.page) - SURROUND;
  const [width, setWidth] = useState(guess);
  const [touched, setTouched] = useState<Mark>();
  const chosen = touched && plot.marks.includes(touched) ? touched : undefined;

  const layout = useMemo((): Layout => {
    const yTicks = valueTicks(plot.yRange, metric, wording);
    const yRange = extentOf([...yTicks.keys(), plot.yRange.low, plot.yRange.high]);
    const frame = {
      left: INSET.left * scale,
      right: width - INSET.right,
      top: INSET.top,
      bottom: HEIGHT - INSET.bottom * scale,
    };
    return { width, height: HEIGHT, frame, yRange, xTicks, yTicks, project: projectionOf(plot.xRange, yRange, frame) };
  }, [plot, metric, xTicks, width, scale, wording]);

  function read({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    setTouched(nearestMark(plot.marks, { x: locationX, y: locationY }, layout.project));
  }

  const at = chosen && layout.project(chosen);
  const facts = chosen && [
    wording.moment(chosen.reading.takenAt, now()),
    chosen.reading.context && t(`vitals.context.${chosen.reading.context}`),
  ];
  return (
    <View>
      <View aria-live="polite" className="min-h-11 justify-center">
        {chosen && (
          <Text bold>
            {`${formatReading(chosen.reading, wording)} · ${formatStatus({ level: chosen.level, urgent: false }, metric, wording)}`}
          </Text>
        )}
        <Text size="caption" color="muted">
          {facts?.filter(Boolean).join(' · ') ?? t('vitals.trend.touch')}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={spokenSummary}
        style={{ height: HEIGHT }}
        // A tab that is out of sight has no width.
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      >
        <PlotDrawing plot={plot} layout={layout} />
        {at && (
          <>
            <View
              className="absolute w-px bg-outline"
              style={{ left: at.x, top: INSET.top, bottom: HEIGHT - layout.frame.bottom }}
            />
            <View
              className="absolute -ml-2.5 -mt-2.5 h-5 w-5 rounded-full border-2 border-ink"
              style={{ left: at.x, top: at.y }}
            />
          </>
        )}
        <View
          className="absolute inset-0"
          onStartShouldSetResponder={() => true}
          onResponderStart={read}
          onResponderMove={read}
          onTouchEnd={keepFromPager}
        />
      </View>
    </View>
  );
}
