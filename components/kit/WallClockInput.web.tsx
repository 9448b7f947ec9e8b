import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../lib/theme';
import { fieldBox } from './Field';
import type { WallClockInputProps } from './WallClockInput';

const INPUTS = {
  date: { type: 'date', max: '2999-12-31' },
  time: { type: 'time' },
  datetime: { type: 'datetime-local', max: '2999-12-31T23:59' },
};

export function WallClockInput({ mode, label, value, onChange, error }: WallClockInputProps): ReactNode {
  const { colors, dark, font } = useTheme();
  const [focused, setFocused] = useState(false);
  const { fontFamily, fontSize } = font('body');
  return (
    <View className={fieldBox(error, focused)}>
      <input
        {...INPUTS[mode]}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        className="min-w-0 flex-1 self-stretch bg-transparent pl-4 pr-3 outline-none"
        style={{ fontFamily, fontSize, color: colors.ink, colorScheme: dark ? 'dark' : 'light' }}
      />
    </View>
  );
}
