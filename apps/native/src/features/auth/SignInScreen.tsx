import { spacing } from '@jabstep/design-tokens';
import { MIN_PASSWORD_LENGTH, signInSchema, signUpSchema } from '@jabstep/shared';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useForm } from '../../lib/forms';
import { useAppNavigation } from '../../lib/routes';
import { useServices } from '../../lib/services';
import { Button, LinkButton } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { Column } from '../../ui/Layout';
import { Logo } from '../../ui/Logo';
import { InlineError } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { EmailField, PasswordField } from './CredentialFields';

const MODE_LABELS = { signIn: 'I have an account', signUp: 'I am new' };

export function SignInScreen() {
  const navigation = useAppNavigation();
  const { backend, device } = useServices();
  const [mode, setMode] = useState<keyof typeof MODE_LABELS>('signIn');
  const isSignUp = mode === 'signUp';

  const form = useForm({
    schema: isSignUp ? signUpSchema : signInSchema,
    initialValues: { email: '', password: '' },
    async onSubmit({ email, password }) {
      if (!isSignUp) return backend.auth.signIn({ email, password });
      await backend.auth.signUp(email, password);
      await backend.callAction('sendVerificationMail', {});
    },
  });

  const googleSignIn = useMutation({
    async mutationFn() {
      const googleIdToken = await device.requestGoogleIdToken();
      if (googleIdToken) await backend.auth.signIn({ googleIdToken });
    },
  });

  return (
    <Screen
      title="Jabstep"
      footer={<SubmitButton form={form} label={isSignUp ? 'Create account' : 'Sign in'} />}
    >
      <Column align="center" gap="xs" style={styles.hero}>
        <Logo size={96} />
        <Text variant="scoreMedium" isCentered>
          CHECK BALL.
        </Text>
        <Text color="dim" isCentered>
          Real games, confirmed by both players. A rating you can trust.
        </Text>
      </Column>
      <Button
        label="Continue with Google"
        icon="google"
        variant="outline"
        size="small"
        isBusy={googleSignIn.isPending}
        onPress={googleSignIn.mutate}
      />
      <InlineError error={googleSignIn.error} onRetry={googleSignIn.mutate} />
      <Text variant="label" color="dim" isCentered>
        or use e-mail
      </Text>
      <Choices label="Account" options={MODE_LABELS} value={mode} onChange={setMode} />
      <EmailField {...form.fields.email} />
      <PasswordField
        {...form.fields.password}
        isNew={isSignUp}
        hint={isSignUp ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
        onSubmitEditing={form.submit}
      />
      {!isSignUp && (
        <LinkButton
          label="Forgot password"
          onPress={() => navigation.navigate('ResetPassword', { email: form.values.email })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: spacing.md, paddingHorizontal: spacing.xl },
});
