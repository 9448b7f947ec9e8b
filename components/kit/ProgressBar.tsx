import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../lib/theme';
import type { ColorName } from '../../lib/theme/tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'primary' }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2.5 overflow-hidden rounded-full bg-line"
    >
      <View className="h-full rounded-full" style={{ width: `${percent}%`, backgroundColor: colors[color] }} />
    </View>
  );
}
