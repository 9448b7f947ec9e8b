import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { describeError } from '../../lib/problems';
import { useTheme } from '../../lib/theme';
import { useWording } from '../../lib/wording';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-2 px-4 py-10">
      <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-primary-soft">
        <Icon name={icon} size="large" />
      </View>
      <Text size="lead" bold className="text-center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" className="max-w-sm text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} className="mt-4 max-w-full" />}
    </View>
  );
}

export function Loading(): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} className="py-16" />;
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; error?: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows data whenever there is any, so that a failed refresh never hides it and a failed load never looks empty. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: LoadedProps<Data>): ReactNode {
  const { t } = useWording();
  if (data !== undefined) return children(data);
  if (!error) return <Loading />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('kit.loadFailed')}
      message={describeError(error, t)}
      action={{ label: t('common.retry'), variant: 'secondary', onPress: refetch }}
    />
  );
}
