import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { LoadStatus } from '../../lib/cache';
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
  /** What a hook of the cache gives, or `useServerRead`. */
  query:
    | { data: Data; status: LoadStatus; retry: () => unknown }
    | { data: Data | undefined; error?: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

function LoadFailure({ message, onRetry }: { message: string; onRetry: () => unknown }): ReactNode {
  const { t } = useWording();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('kit.loadFailed')}
      message={message}
      action={{ label: t('common.retry'), variant: 'secondary', onPress: onRetry }}
    />
  );
}

/** A failed refresh never hides data, and a failed load never looks like an empty list. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  const { t } = useWording();
  if ('retry' in query) {
    if (query.status === 'ready') return children(query.data);
    if (query.status === 'failed') return <LoadFailure message={t('errors.unreachable')} onRetry={query.retry} />;
  } else {
    if (query.data !== undefined) return children(query.data);
    if (query.error) return <LoadFailure message={describeError(query.error, t)} onRetry={query.refetch} />;
  }
  return <Loading />;
}
