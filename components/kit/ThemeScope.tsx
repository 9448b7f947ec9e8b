import { vars } from 'nativewind';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../lib/theme';
import { colorVariable } from '../../lib/theme/tokens';

/** Gives class names their colours. A browser draws a modal outside the root, so each modal has its own. */
export function ThemeScope({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const variables = useMemo(
    () => vars(Object.fromEntries(Object.entries(colors).map(([name, color]) => [colorVariable(name), color]))),
    [colors],
  );
  return (
    <View className="flex-1" pointerEvents="box-none" style={variables}>
      {children}
    </View>
  );
}
