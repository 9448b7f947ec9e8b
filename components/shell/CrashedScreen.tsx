import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { reportFault } from '../../lib/crashReports';
import { useWording } from '../../lib/wording';
import { Button, EmptyState } from '../kit';
import { Foundation } from './Foundation';

export function CrashedScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useWording();
  useEffect(() => reportFault(error), [error]);

  function leave(): void {
    router.dismissTo('/');
    void retry();
  }

  return (
    <View role="main" className="flex-1 items-center justify-center bg-page">
      <EmptyState
        icon="bandage-outline"
        title={t('kit.crashed.title')}
        message={t('kit.crashed.message')}
        action={{ label: t('kit.toPatients'), onPress: leave }}
      />
      <Button variant="quiet" label={t('common.retry')} onPress={retry} />
    </View>
  );
}

/** For a crash above every screen, which takes the theme down with it. */
export const CrashedApp = (crash: ErrorBoundaryProps): ReactNode => (
  <Foundation>
    <CrashedScreen {...crash} />
  </Foundation>
);
