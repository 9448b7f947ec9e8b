import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useRadio } from '../../lib/bluetooth/chosenRadio';
import type { Progress } from '../../lib/bluetooth/progress';
import { isObstacle, RadioError, type RadioObstacle } from '../../lib/bluetooth/radio';
import { describeError } from '../../lib/problems';
import { useTheme } from '../../lib/theme';
import { useWording } from '../../lib/wording';
import { attempt, Banner, Button, ProgressBar, Text } from '../kit';

export function BluetoothBanner({ obstacle }: { obstacle: RadioObstacle }): ReactNode {
  const { t } = useWording();
  const { openSettings } = useRadio();
  const action =
    openSettings && obstacle !== 'unsupported'
      ? { label: t('devices.openSettings'), onPress: () => attempt(() => openSettings(obstacle)) }
      : undefined;
  return (
    <Banner
      tone="warning"
      icon="bluetooth"
      title={t(`devices.obstacles.${obstacle}.title`)}
      message={t(`devices.obstacles.${obstacle}.message`)}
      action={action}
    />
  );
}

/** Names the cause, and offers another try wherever one could end differently. */
export function RadioFailure({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useWording();
  const problem = error instanceof RadioError ? error.problem : null;
  const isFinal = problem === 'unsupported' || problem === 'own_protocol' || problem === 'no_identity';
  return (
    <View className="gap-3">
      {isObstacle(problem) ? (
        <BluetoothBanner obstacle={problem} />
      ) : (
        <Banner tone="warning" message={problem ? t(`devices.problems.${problem}`) : describeError(error, t)} />
      )}
      {!isFinal && <Button variant="soft" icon="refresh" label={t('common.retry')} onPress={onRetry} />}
    </View>
  );
}

export function Waiting({ title, hint }: { title: string; hint?: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="status" className="items-center gap-2 py-5">
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text bold className="pt-2 text-center">
        {title}
      </Text>
      {hint ? (
        <Text color="muted" className="text-center">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function RadioProgress({ progress }: { progress: Progress }): ReactNode {
  const { t } = useWording();
  if (progress.step !== 'receiving') {
    const { step } = progress;
    const hint = step === 'searching' || step === 'bonding' ? t(`devices.progress.${step}Hint`) : undefined;
    return <Waiting title={t(`devices.progress.${step}`)} hint={hint} />;
  }
  const { received, expected } = progress;
  if (!expected) return <Waiting title={t('devices.progress.receiving', { received })} />;
  const label = t('devices.progress.receivingOf', { received, expected: Math.max(received, expected) });
  return (
    <View className="gap-4 py-9">
      <Text bold className="text-center">
        {label}
      </Text>
      <ProgressBar label={label} fraction={received / expected} />
    </View>
  );
}
