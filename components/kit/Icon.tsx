import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { useTheme } from '../../lib/theme';
import { ICON_SIZE, type ColorName } from '../../lib/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: keyof typeof ICON_SIZE;
}

/** Decorative: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, color = 'primary', size = 'medium' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={ICON_SIZE[size]} color={colors[color]} />;
}
