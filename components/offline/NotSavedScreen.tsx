import { useMemo, useState, type ReactNode } from 'react';
import { useOutbox, type Entry } from '../../lib/outbox';
import { useWording } from '../../lib/wording';
import { EmptyState, goBack, List, Screen, Text } from '../kit';
import { CorrectionSheet } from './CorrectionSheet';
import { inLots } from './describeEntry';
import { RefusedCard } from './RefusedCard';

export function NotSavedScreen(): ReactNode {
  const { t } = useWording();
  const { refused } = useOutbox();
  const lots = useMemo(() => inLots(refused), [refused]);
  const [correcting, setCorrecting] = useState<Entry | null>(null);
  return (
    <Screen title={t('offline.notSaved.title')} scroll={false}>
      <List
        data={lots}
        keyExtractor={([entry]) => entry.place}
        renderItem={({ item }) => <RefusedCard lot={item} onCorrect={setCorrecting} />}
        ListHeaderComponent={
          lots.length > 0 ? (
            <Text color="muted" className="px-1">
              {t('offline.notSaved.intro')}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            title={t('offline.notSaved.emptyTitle')}
            message={t('offline.notSaved.emptyMessage')}
            action={{ label: t('common.done'), onPress: goBack }}
          />
        }
      />
      {correcting && <CorrectionSheet entry={correcting} onClose={() => setCorrecting(null)} />}
    </Screen>
  );
}
