import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Range } from '../../core/vitals/schema';
import { Text } from '../kit';

interface LimitGaugeProps {
  value: number;
  limit: Range;
  /** Stands between the two limits. */
  name: string;
  format: (limit: number) => string;
}

/** The share of the bar on each side of the limits. */
const MARGIN = 0.2;
const END_STOP = 0.015;

/** Where a value lies against its limits. The status tag says the same in words. */
export function LimitGauge({ value, limit, name, format }: LimitGaugeProps): ReactNode {
  const position = MARGIN + ((1 - 2 * MARGIN) * (value - limit.low)) / (limit.high - limit.low);
  const left = Math.min(Math.max(position, END_STOP), 1 - END_STOP);
  const label = (end: number): ReactNode => (
    <Text size="caption" color="muted" className="text-center" style={{ flex: 2 * MARGIN }}>
      {format(end)}
    </Text>
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}: ${format(limit.low)} – ${format(limit.high)}`}
      className="gap-0.5"
    >
      <View className="h-5 justify-center">
        <View className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full">
          <View className="bg-low" style={{ flex: MARGIN }} />
          <View className="bg-in-range" style={{ flex: 1 - 2 * MARGIN }} />
          <View className="bg-high" style={{ flex: MARGIN }} />
        </View>
        <View
          className="absolute -ml-2.5 h-5 w-5 rounded-full border-4 border-ink bg-card"
          style={{ left: `${100 * left}%` }}
        />
      </View>
      <View className="flex-row">
        {label(limit.low)}
        <Text size="caption" color="muted" maxFontSizeMultiplier={1.3} className="absolute inset-x-0 text-center">
          {name}
        </Text>
        <View style={{ flex: 1 - 4 * MARGIN }} />
        {label(limit.high)}
      </View>
    </View>
  );
}
