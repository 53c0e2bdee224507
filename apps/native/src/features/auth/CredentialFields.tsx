import { useState } from 'react';
import type { FieldProps } from '../../lib/forms';
import { IconButton } from '../../ui/Button';
import { TextField } from '../../ui/TextField';

export function EmailField(props: FieldProps<string>) {
  return (
    <TextField
      label="E-mail"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField({
  isNew,
  ...props
}: FieldProps<string> & { isNew?: boolean; hint?: string; onSubmitEditing?: () => void }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label="Password"
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide characters' : 'Show characters'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
