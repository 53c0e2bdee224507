import { flagField, MINIMUM_AGE, playerDetailsSchema } from '@jabstep/shared';
import { useForm } from '../../lib/forms';
import { showMenu } from '../../lib/menu';
import { useAppNavigation } from '../../lib/routes';
import { useServices } from '../../lib/services';
import { useSession } from '../../lib/session';
import { IconButton, LinkButton } from '../../ui/Button';
import { FieldError } from '../../ui/Field';
import { Column, Row } from '../../ui/Layout';
import { ToggleRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { PlayerFields, type PlayerFormValues } from './PlayerFields';

const schema = playerDetailsSchema.shape({
  acceptsTerms: flagField.isTrue(`You must be ${MINIMUM_AGE} or older and accept the terms.`),
});

interface CreatePlayerValues extends PlayerFormValues {
  acceptsTerms: boolean;
}

const INITIAL_VALUES: CreatePlayerValues = {
  displayName: '',
  position: '',
  playstyle: '',
  homeCity: '',
  avatarBase64: undefined,
  acceptsTerms: false,
};

export function CreatePlayerScreen() {
  const navigation = useAppNavigation();
  const { backend } = useServices();
  const { email } = useSession();
  const form = useForm({
    schema,
    initialValues: INITIAL_VALUES,
    onSubmit: (input) => backend.callAction('createPlayer', input),
  });
  const termsField = form.fields.acceptsTerms;

  function showAccountMenu() {
    showMenu({
      title: 'Account',
      message: email,
      options: [
        { label: 'Sign out', onPress: () => void backend.auth.signOut() },
        {
          label: 'Delete account',
          isDestructive: true,
          onPress: () => navigation.navigate('DeleteAccount'),
        },
      ],
    });
  }

  return (
    <Screen
      title="Create player"
      headerRight={<IconButton icon="dots-horizontal" label="Account" onPress={showAccountMenu} />}
      footer={<SubmitButton form={form} label="Start playing" />}
    >
      <PlayerFields fields={form.fields} avatarUrl={null} />
      <Column>
        <ToggleRow
          title={`I am ${MINIMUM_AGE} or older`}
          subtitle="and accept the terms, privacy policy and guidelines"
          value={termsField.value}
          onChange={termsField.onChange}
        />
        <FieldError error={termsField.error} />
        <Row gap="lg" isWrapping>
          {(['terms', 'privacy', 'guidelines'] as const).map((document) => (
            <LinkButton
              key={document}
              label={document}
              onPress={() => navigation.navigate('Legal', { document })}
            />
          ))}
        </Row>
      </Column>
    </Screen>
  );
}
