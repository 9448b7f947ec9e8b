import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../lib/theme';
import { TYPE_SCALE, type ColorName } from '../../lib/theme/tokens';
import { Text } from './Text';

export const TONES = {
  low: { content: 'low', fill: 'lowSoft' },
  inRange: { content: 'inRange', fill: 'inRangeSoft' },
  high: { content: 'high', fill: 'highSoft' },
  urgent: { content: 'onUrgent', fill: 'urgent' },
  neutral: { content: 'muted', fill: 'well' },
  info: { content: 'primary', fill: 'primarySoft' },
} satisfies Record<string, { content: ColorName; fill: ColorName }>;

export type Tone = keyof typeof TONES;

/** A status is always a word and a dot, never colour alone. */
export function Tag({ tone, label, className = '' }: { tone: Tone; label: string; className?: string }): ReactNode {
  const { colors } = useTheme();
  const { content, fill } = TONES[tone];
  return (
    <View className={`max-w-full flex-row ${className}`}>
      <View
        className="shrink flex-row items-center gap-1.5 rounded-field px-2.5 py-1"
        style={{ backgroundColor: colors[fill] }}
      >
        <View className="h-2 w-2 rounded-full" style={{ backgroundColor: colors[content] }} />
        <Text size="caption" color={content} bold className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}

const MAX_SHOWN_COUNT = 99;

/** Red, and absent at zero. `label` says what is counted: "2 open alerts". */
export function CountBadge({ count, label }: { count: number; label: string }): ReactNode {
  if (count === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="min-w-6 items-center rounded-full bg-urgent px-1.5 py-0.5"
    >
      <Text size="caption" color="onUrgent" bold allowFontScaling={false} style={TYPE_SCALE.caption}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
