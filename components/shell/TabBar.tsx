import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useRecords } from '../../lib/cache';
import { TYPE_SCALE } from '../../lib/theme/tokens';
import { useWording } from '../../lib/wording';
import { CountBadge, Icon, Text } from '../kit';

const TABS = [
  { route: 'index', title: 'patients', icon: 'people' },
  { route: 'alerts', title: 'alerts', icon: 'notifications' },
  { route: 'schedule', title: 'schedule', icon: 'calendar' },
  { route: 'diet-plans', title: 'dietPlans', icon: 'restaurant' },
  { route: 'devices', title: 'devices', icon: 'watch' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useWording();
  const count = useRecords('alert').data.filter(({ status }) => status === 'open').length;
  const countInWords = t('kit.openAlerts', { count });

  return (
    <View role="navigation" className="border-t border-line bg-card" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-page flex-row self-center px-1">
        {TABS.map(({ route, title, icon }) => {
          const selected = state.routes[state.index]?.name === route;
          const color = selected ? 'primary' : 'muted';
          const label = t(`kit.tabs.${title}`);
          const badged = route === 'alerts' && count > 0;
          return (
            <View key={route} className="shrink grow">
              <Pressable
                role="tab"
                aria-selected={selected}
                aria-label={badged ? `${label}, ${countInWords}` : label}
                onPress={() => navigation.navigate(route)}
                className="min-h-touch items-center gap-0.5 py-2 active:opacity-60"
              >
                <View
                  className={`h-8 w-14 items-center justify-center rounded-full ${selected ? 'bg-primary-soft' : ''}`}
                >
                  <Icon name={selected ? icon : `${icon}-outline`} color={color} />
                </View>
                {/* Five labels fill a small phone, so they keep their size under larger text, as the platforms' own do. */}
                <Text bold color={color} numberOfLines={1} allowFontScaling={false} style={TYPE_SCALE.caption}>
                  {label}
                </Text>
              </Pressable>
              {badged && (
                <View aria-hidden pointerEvents="none" className="absolute left-1/2 top-0.5 ml-1">
                  <CountBadge count={count} label={countInWords} />
                </View>
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}
