import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../lib/theme';
import { EMBLEM_PATH } from '../../lib/theme/emblem';

export function Emblem(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="h-16 w-16">
      <Svg viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={28} fill={colors.primary} />
        <Path d={EMBLEM_PATH} fillRule="evenodd" fill={colors.onPrimary} />
      </Svg>
    </View>
  );
}
