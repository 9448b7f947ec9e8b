import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { withStatus } from '../../core/alerts/lifecycle';
import { ALERT_STATUSES, type Alert, type AlertStatus } from '../../core/alerts/schema';
import { useServerPages } from '../../lib/api';
import { useRecords, type LoadStatus } from '../../lib/cache';
import { useNow } from '../../lib/clock';
import { useWording } from '../../lib/wording';
import { Button, EmptyState, List, Loaded, Screen, Segments, type IconName } from '../kit';
import { AlertCard } from './AlertCard';
import { ReportFallButton } from './ReportFallButton';

const EMPTY_ICONS: Record<AlertStatus, IconName> = {
  open: 'checkmark-circle-outline',
  acknowledged: 'walk-outline',
  resolved: 'archive-outline',
};

interface AlertListProps {
  status: AlertStatus;
  query: { data: Alert[]; status: LoadStatus; retry: () => void };
  footer?: ReactNode;
  onEndReached?: () => void;
}

function AlertList({ status, query, footer, onEndReached }: AlertListProps): ReactNode {
  const { t } = useWording();
  const now = useNow();
  const words = { title: t(`alerts.empty.${status}.title`), message: t(`alerts.empty.${status}.message`) };
  return (
    <List
      data={query.data}
      extraData={now}
      renderItem={({ item }) => <AlertCard alert={item} now={now} />}
      onEndReached={onEndReached}
      ListEmptyComponent={<Loaded query={query}>{() => <EmptyState icon={EMPTY_ICONS[status]} {...words} />}</Loaded>}
      ListFooterComponent={<>{footer}</>}
    />
  );
}

function ResolvedAlerts(): ReactNode {
  const { t } = useWording();
  const pages = useServerPages('listAlerts', { query: { status: 'resolved' } });
  const { items: data, status, hasMore, loadingMore, loadMore, retry } = pages;
  const failed = status === 'failed';
  return (
    <AlertList
      status="resolved"
      query={{ data, status, retry }}
      onEndReached={hasMore && !failed ? loadMore : undefined}
      footer={
        hasMore && (
          <Button
            variant="quiet"
            label={t(failed ? 'common.retry' : 'alerts.showOlder')}
            busy={loadingMore}
            onPress={failed ? retry : loadMore}
          />
        )
      }
    />
  );
}

export function AlertsScreen(): ReactNode {
  const { t } = useWording();
  const [shown, setShown] = useState<AlertStatus>('open');
  const alerts = useRecords('alert');
  const unresolved = useMemo(
    () => ({ open: withStatus(alerts.data, 'open'), acknowledged: withStatus(alerts.data, 'acknowledged') }),
    [alerts.data],
  );
  const options = ALERT_STATUSES.map((value) => {
    const [label, total] = [t(`alerts.status.${value}`), value === 'resolved' ? 0 : unresolved[value].length];
    return { value, label: total ? t('alerts.withCount', { label, total }) : label };
  });
  return (
    <Screen tab title={t('kit.tabs.alerts')} actions={<ReportFallButton />} scroll={false}>
      <View className="px-4 pb-2 pt-1">
        <Segments label={t('alerts.show')} options={options} value={shown} onChange={setShown} />
      </View>
      {shown === 'resolved' ? (
        <ResolvedAlerts />
      ) : (
        <AlertList key={shown} status={shown} query={{ ...alerts, data: unresolved[shown] }} />
      )}
    </Screen>
  );
}
