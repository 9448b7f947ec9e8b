import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '../../lib/wording';
import { IconButton } from './Button';
import { Text } from './Text';

interface StepperProps {
  span: 'day' | 'week';
  /** The day or week on show, in words. */
  shown: string;
  atEarliest: boolean;
  onStep: (direction: -1 | 1) => void;
  className?: string;
}

export function Stepper({ span, shown, atEarliest, onStep, className = '' }: StepperProps): ReactNode {
  const { t } = useWording();
  return (
    <View className={`flex-row items-center ${className}`}>
      <IconButton
        compact
        icon="chevron-back"
        label={t(`kit.previous.${span}`)}
        disabled={atEarliest}
        onPress={() => onStep(-1)}
      />
      <Text role="heading" aria-level={2} aria-live="polite" bold className="grow text-center">
        {shown}
      </Text>
      <IconButton compact icon="chevron-forward" label={t(`kit.next.${span}`)} onPress={() => onStep(1)} />
    </View>
  );
}
