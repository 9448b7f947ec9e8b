import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState, Screen } from '../components/kit';
import { useWording } from '../lib/wording';

export default function NotFound(): ReactNode {
  const { t } = useWording();
  return (
    <Screen title={t('common.product')}>
      <EmptyState
        icon="compass-outline"
        title={t('kit.notFound.title')}
        message={t('kit.notFound.message')}
        action={{ label: t('kit.toPatients'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
