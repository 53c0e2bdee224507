import { colors, fontFamilies, shape, spacing } from '@jabstep/design-tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import type { FieldProps } from '../lib/forms';
import { IconButton } from './Button';
import { Field } from './Field';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface InputProps extends FieldProps<string>, Omit<TextInputProps, 'value' | 'onChange'> {
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
}

/** A text box without a visible label. */
export function Input({
  label,
  value,
  onChange,
  error,
  icon,
  trailing,
  style,
  ...inputProps
}: InputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const validRailColor = isFocused ? colors.action : colors.line;
  return (
    <Row gap="sm" style={[styles.box, { borderLeftColor: error ? colors.down : validRailColor }]}>
      {icon && <Icon name={icon} />}
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholderTextColor={colors.dim}
        selectionColor={colors.action}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        style={[styles.input, style]}
        {...inputProps}
      />
      {trailing}
    </Row>
  );
}

export function TextField({ hint, ...inputProps }: InputProps & { hint?: string }) {
  return (
    <Field label={inputProps.label} hint={hint} error={inputProps.error}>
      <Input style={inputProps.multiline && styles.multiline} {...inputProps} />
    </Field>
  );
}

export function SearchField({ label, value, onChange }: FieldProps<string> & { label: string }) {
  return (
    <Input
      label={label}
      placeholder={label}
      icon="magnify"
      value={value}
      onChange={onChange}
      maxLength={40}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton icon="close" label="Clear search" onPress={() => onChange('')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  box: {
    paddingLeft: spacing.md,
    borderLeftWidth: shape.railWidth,
    backgroundColor: colors.raised,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.ink,
    fontFamily: fontFamilies.body,
    fontSize: 16,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
});
