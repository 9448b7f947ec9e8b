import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../../lib/theme';
import type { ColorName, TypeSize } from '../../lib/theme/tokens';

export interface TextProps extends NativeTextProps {
  size?: TypeSize;
  color?: ColorName;
  /** Sizes from `title` up are bold unless this says otherwise. */
  bold?: boolean;
}

const READING_SIZES: TypeSize[] = ['caption', 'body', 'lead'];

export function Text({ size = 'body', color = 'ink', bold, style, ...props }: TextProps): ReactNode {
  const { colors, font } = useTheme();
  const isDisplay = !READING_SIZES.includes(size);
  return (
    <NativeText
      maxFontSizeMultiplier={isDisplay ? 1.3 : 2}
      {...props}
      style={[font(size, bold ?? isDisplay), { color: colors[color] }, style]}
    />
  );
}

/** Small spaced capitals above a group. */
export function GroupTitle({ className = '', ...props }: TextProps): ReactNode {
  return (
    <Text
      role="heading"
      aria-level={2}
      size="caption"
      color="muted"
      bold
      className={`uppercase tracking-[0.8px] ${className}`}
      {...props}
    />
  );
}
