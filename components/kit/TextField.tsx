import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../lib/theme';
import { useWording } from '../../lib/wording';
import { IconButton } from './Button';
import { Field, fieldBox, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps<string>, Omit<TextInputProps, 'value' | 'onChange'> {
  ref?: Ref<TextInput>;
  /** Shows the keypad with digits and a decimal mark. */
  decimal?: boolean;
  /** Very large digits, for the one value that a form is about. */
  large?: boolean;
  unit?: string;
  icon?: IconName;
  trailing?: ReactNode;
  hideLabel?: boolean;
}

export function TextField(field: TextFieldProps): ReactNode {
  const { label, hideLabel, hint, error, className, onChange, decimal, large, unit, icon, trailing, ...input } = field;
  const { colors, dark, font } = useTheme();
  const [focused, setFocused] = useState(false);
  // iOS misplaces the text of an input that has a line height.
  const { lineHeight, ...typeface } = font(large ? 'figure' : 'body', large);
  return (
    <Field {...{ label, hideLabel, hint, error, className }}>
      <View className={fieldBox(error, focused)}>
        {icon && (
          <View className="pl-4">
            <Icon name={icon} color="muted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint ?? unit}
          inputMode={decimal ? 'decimal' : undefined}
          keyboardAppearance={dark ? 'dark' : 'light'}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={large ? 1.3 : 2}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          {...input}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          className={`min-w-0 flex-1 self-stretch py-3 web:outline-none ${icon ? 'px-2' : 'px-4'} ${input.multiline ? 'min-h-24' : ''}`}
          style={[typeface, { color: colors.ink }]}
        />
        {unit ? (
          <Text size={large ? 'body' : 'caption'} color="muted" className="pr-4">
            {unit}
          </Text>
        ) : null}
        {trailing}
      </View>
    </Field>
  );
}

export function SearchField(field: TextFieldProps): ReactNode {
  const { t } = useWording();
  return (
    <TextField
      hideLabel
      icon="search"
      placeholder={field.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        field.value !== '' && (
          <IconButton compact icon="close-circle" label={t('kit.clearSearch')} onPress={() => field.onChange('')} />
        )
      }
      {...field}
    />
  );
}
