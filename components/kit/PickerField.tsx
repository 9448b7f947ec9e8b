import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useTheme } from '../../lib/theme';
import { TOUCH_TARGET } from '../../lib/theme/tokens';
import { Field, fieldBox, PickerTrigger, type FieldProps, type Option } from './Field';
import { Icon } from './Icon';

type PickerFieldProps<Value extends string> = FieldProps<Value> & { options: readonly Option<Value>[] };

const BARE_SELECT = { appearance: 'none', backgroundColor: 'inherit', minWidth: 0, paddingLeft: 16, paddingRight: 36 };

export function PickerField<Value extends string>(field: PickerFieldProps<Value>): ReactNode {
  const { label, value, onChange, error, options } = field;
  const { colors, font } = useTheme();
  const [open, setOpen] = useState(false);
  const typeface = { ...font('body'), color: colors.ink };
  const picker = { accessibilityLabel: label, selectedValue: value, onValueChange: (next: Value) => onChange(next) };
  const items = options.map((option) => <Picker.Item key={option.value} {...option} />);

  // iOS has only a tall wheel, so it stays folded until asked for.
  if (Platform.OS === 'ios') {
    const shown = options.find((option) => option.value === value)?.label ?? '';
    return (
      <Field {...field}>
        <PickerTrigger {...{ label, shown, error, open }} onPress={() => setOpen(!open)} />
        {open && (
          <Picker {...picker} itemStyle={typeface}>
            {items}
          </Picker>
        )}
      </Field>
    );
  }

  return (
    <Field {...field}>
      <View className={fieldBox(error, open)}>
        <Picker
          {...picker}
          mode="dropdown"
          dropdownIconColor={colors.muted}
          onFocus={() => setOpen(true)}
          onBlur={() => setOpen(false)}
          style={[typeface, { flex: 1, minHeight: TOUCH_TARGET - 3 }, Platform.OS === 'web' && BARE_SELECT]}
        >
          {items}
        </Picker>
        {Platform.OS === 'web' && (
          <View pointerEvents="none" className="absolute right-3">
            <Icon name="chevron-down" color="muted" size="small" />
          </View>
        )}
      </View>
    </Field>
  );
}
