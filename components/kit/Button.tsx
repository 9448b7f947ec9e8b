import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { haptics } from '../../lib/haptics';
import { useTheme } from '../../lib/theme';
import { SHADOW, type ColorName } from '../../lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { box: 'bg-primary', content: 'onPrimary' },
  secondary: { box: 'border-[1.5px] border-outline bg-card', content: 'primary' },
  soft: { box: 'bg-primary-soft', content: 'primary' },
  quiet: { box: '', content: 'primary' },
  danger: { box: 'bg-danger', content: 'onDanger' },
  quietDanger: { box: '', content: 'danger' },
} satisfies Record<string, { box: string; content: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** For a button inside a card or a row. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Spoken in place of the label, where several buttons share one. */
  spokenLabel?: string;
  className?: string;
}

type Shape = Omit<ButtonProps, 'icon' | 'compact'> & { children: ReactNode };

function ButtonShape(shape: Shape): ReactNode {
  const { label, spokenLabel = label, onPress, variant = 'primary', busy, disabled, className, children } = shape;
  const { colors } = useTheme();
  const { box, content } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => {
        haptics.press();
        onPress();
      }}
      className={`items-center justify-center rounded-full active:opacity-70 ${box} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      <View className={`max-w-full flex-row items-center gap-2 ${busy ? 'opacity-0' : ''}`}>{children}</View>
      {busy && <ActivityIndicator aria-hidden className="absolute" color={colors[content]} />}
    </Pressable>
  );
}

export function Button({ icon, compact, className = '', ...shape }: ButtonProps): ReactNode {
  const { content } = VARIANTS[shape.variant ?? 'primary'];
  return (
    <ButtonShape {...shape} className={`py-2 ${compact ? 'min-h-12 px-4' : 'min-h-touch px-6'} ${className}`}>
      {icon && <Icon name={icon} color={content} size={compact ? 'small' : 'medium'} />}
      <Text size={compact ? 'body' : 'lead'} color={content} bold className="shrink text-center">
        {shape.label}
      </Text>
    </ButtonShape>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'icon' | 'spokenLabel'> {
  icon: IconName;
  /** Puts a plus before the icon. */
  adds?: boolean;
}

export function IconButton(button: IconButtonProps): ReactNode {
  const { icon, adds, compact, variant = 'quiet', className = '', ...shape } = button;
  const color = VARIANTS[variant].content;
  const size = adds ? 'h-touch w-[72px]' : compact ? 'h-12 w-12' : 'h-touch w-touch';
  return (
    <ButtonShape {...shape} variant={variant} className={`${size} ${className}`}>
      <View className="flex-row items-center">
        {adds && <Icon name="add" color={color} />}
        <Icon name={icon} color={color} />
      </View>
    </ButtonShape>
  );
}

/** Floats over the foot of its parent; `List` and `ScrollBody` leave room for it. */
export function AddButton(shape: Pick<ButtonProps, 'label' | 'onPress'>): ReactNode {
  return (
    <View className="absolute bottom-4 right-4 rounded-full" style={SHADOW.floating}>
      <ButtonShape {...shape} className="h-16 w-16">
        <Icon name="add" color="onPrimary" size="large" />
      </ButtonShape>
    </View>
  );
}
