import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { VictoryAxis, VictoryLine } from 'victory-native';
import { bandPaths, marksPath, type Frame, type Projection } from '../../../core/vitals/drawing';
import type { Plot } from '../../../core/vitals/plot';
import type { Range } from '../../../core/vitals/schema';
import { useTheme } from '../../../lib/theme';
import type { Ticks } from './axes';

export interface Layout {
  width: number;
  height: number;
  frame: Frame;
  yRange: Range;
  xTicks: Ticks;
  yTicks: Ticks;
  project: Projection;
}

const CROWD = 100;
const RADIUS = { few: 3.5, crowded: 1.5, crowdedOutside: 2.5 };

/** Memoised, so that a finger moving over the chart redraws only the marker. */
export const PlotDrawing = memo(function PlotDrawing({ plot, layout }: { plot: Plot; layout: Layout }): ReactNode {
  const { colors, font } = useTheme();
  const { width, height, frame, yRange, xTicks, yTicks, project } = layout;
  const placement = {
    width,
    height,
    standalone: false,
    padding: { left: frame.left, top: frame.top, right: width - frame.right, bottom: height - frame.bottom },
    domain: {
      x: [plot.xRange.low, plot.xRange.high] as [number, number],
      y: [yRange.low, yRange.high] as [number, number],
    },
  };
  const { fontFamily, fontSize } = font('caption');
  const axis = (ticks: Ticks, grid: string) => ({
    ...placement,
    crossAxis: false,
    tickValues: [...ticks.keys()],
    tickFormat: [...ticks.values()],
    style: {
      axis: { stroke: 'none' },
      grid: { stroke: grid, strokeDasharray: undefined },
      tickLabels: { fontFamily, fontSize, fill: colors.muted, padding: 6 },
    },
  });
  const band = bandPaths(plot.bands, project);
  const isCrowded = plot.marks.length > CROWD;
  const dots = (['inRange', 'unjudged'] as const).map((level) =>
    marksPath(plot.marks, level, project, isCrowded ? RADIUS.crowded : RADIUS.few),
  );
  const outside = (level: 'low' | 'high' | 'mixed'): string =>
    marksPath(plot.marks, level, project, isCrowded ? RADIUS.crowdedOutside : RADIUS.few);
  // Victory breaks a line at a null, and must not sort the two lines of a pressure into one.
  const line = plot.lines.flatMap((stretch) => [...stretch, { x: stretch.at(-1)?.x, y: null }]);

  return (
    <Svg width={width} height={height}>
      <Path d={band.area} fill={colors.inRangeSoft} />
      <VictoryAxis dependentAxis {...axis(yTicks, colors.line)} />
      <VictoryAxis {...axis(xTicks, 'none')} />
      <Path d={band.low} stroke={colors.low} strokeDasharray="4 4" />
      <Path d={band.high} stroke={colors.high} strokeDasharray="4 4" />
      <Path testID="marks-within" d={dots.join('')} fill={colors.primary} opacity={plot.averaged ? 0.45 : 1} />
      {line.length > 0 && (
        <VictoryLine
          {...placement}
          data={line.map((point, order) => ({ ...point, order }))}
          sortKey="order"
          style={{ data: { stroke: colors.primary, strokeWidth: plot.averaged ? 2 : 1.5, strokeLinejoin: 'round' } }}
        />
      )}
      <Path testID="marks-above" d={outside('high') + outside('mixed')} fill={colors.high} />
      <Path testID="marks-below" d={outside('low')} fill={colors.low} />
    </Svg>
  );
});
