import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useTheme } from '../../lib/theme';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './Tag';
import { Text } from './Text';

const BANNERS = {
  info: { tone: 'info', icon: 'information-circle' },
  neutral: { tone: 'neutral', icon: 'information-circle' },
  success: { tone: 'inRange', icon: 'checkmark-circle' },
  warning: { tone: 'low', icon: 'warning' },
  danger: { tone: 'high', icon: 'alert-circle' },
  urgent: { tone: 'urgent', icon: 'alert-circle' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

interface BannerProps {
  tone?: keyof typeof BANNERS;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
  children?: ReactNode;
}

export function Banner({ tone = 'info', title, message, icon, action, children }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { content, fill } = TONES[BANNERS[tone].tone];
  return (
    <View
      role={tone === 'danger' || tone === 'urgent' ? 'alert' : 'status'}
      className="flex-row flex-wrap items-center justify-end rounded-field px-3"
      style={{ backgroundColor: colors[fill] }}
    >
      <View className="shrink grow basis-48 flex-row gap-2.5 py-3">
        <Icon name={icon ?? BANNERS[tone].icon} color={content} />
        <View className="flex-1 justify-center gap-0.5">
          {title ? (
            <Text color={content} bold>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text size="caption" color={content} bold={!title}>
              {message}
            </Text>
          ) : null}
          {children}
        </View>
      </View>
      {action && (
        <Pressable role="button" onPress={action.onPress} className="min-h-12 justify-center px-2 active:opacity-60">
          <Text size="caption" color={content} bold className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
