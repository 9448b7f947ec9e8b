import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { ColorName } from '../../lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface RowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Colours the icon. */
  color?: ColorName;
  /** Shown at the end of the row, inside its pressable area. */
  trailing?: ReactNode;
  /** A control of its own, beside the pressable area. */
  action?: ReactNode;
  /** More lines under the detail. */
  children?: ReactNode;
  onPress?: () => unknown;
  disabled?: boolean;
  spokenLabel?: string;
}

const LAYOUT = 'min-h-touch flex-1 flex-row items-center gap-3 px-4 py-3';

export function Row(row: RowProps): ReactNode {
  const { title, detail, icon, color, trailing, action, children, onPress, disabled, spokenLabel } = row;
  const content = (
    <>
      {icon && <Icon name={icon} color={disabled ? 'muted' : color} />}
      <View className="flex-1 gap-0.5">
        <Text bold color={disabled ? 'muted' : 'ink'}>
          {title}
        </Text>
        {detail ? (
          <Text size="caption" color="muted">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
      {onPress && !action && !disabled && <Icon name="chevron-forward" color="muted" size="small" />}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress || disabled ? (
        <Pressable
          role="button"
          aria-label={spokenLabel}
          disabled={disabled}
          onPress={onPress}
          className={`self-stretch active:bg-well ${LAYOUT}`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={LAYOUT}>{content}</View>
      )}
      {action && <View className="py-2 pr-3">{action}</View>}
    </View>
  );
}
