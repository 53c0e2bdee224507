import { playerDetailsSchema } from '@jabstep/shared';
import { useActionCaller } from '../../lib/data/actions';
import { useDiscardGuard, useForm } from '../../lib/forms';
import type { ScreenProps } from '../../lib/routes';
import { useOwnPlayer } from '../../lib/session';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { PlayerFields, type PlayerFormValues } from './PlayerFields';

export function EditPlayerScreen({ navigation }: ScreenProps<'EditPlayer'>) {
  const { displayName, position, playstyle, homeCity, avatarUrl } = useOwnPlayer();
  const callAction = useActionCaller();
  const initialValues: PlayerFormValues = {
    displayName,
    position,
    playstyle,
    homeCity,
    avatarBase64: undefined,
  };
  const form = useForm({
    schema: playerDetailsSchema,
    initialValues,
    async onSubmit(input) {
      await callAction('updatePlayer', input);
      navigation.goBack();
    },
  });
  useDiscardGuard(form.hasUnsavedChanges);
  return (
    <Screen title="Edit player" footer={<SubmitButton form={form} label="Save" />}>
      <PlayerFields fields={form.fields} avatarUrl={avatarUrl} />
    </Screen>
  );
}
