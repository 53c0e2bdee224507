import { inviteCodeSchema } from '@jabstep/shared';
import { useActionCaller, useActionQuery } from '../../lib/data/actions';
import { useForm } from '../../lib/forms';
import type { ScreenProps } from '../../lib/routes';
import { useServices } from '../../lib/services';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { TextField } from '../../ui/TextField';
import { GroupBanner } from './GroupBanner';

export function JoinGroupScreen({ route, navigation }: ScreenProps<'JoinGroup'>) {
  const { backend } = useServices();
  const callAction = useActionCaller();
  const form = useForm({
    schema: inviteCodeSchema,
    initialValues: { code: route.params.code ?? '' },
    async onSubmit({ code }) {
      const { id: groupId } = await backend.callAction('previewGroupInvite', { code });
      await callAction('joinGroup', { groupId, code });
      navigation.replace('Group', { groupId });
    },
  });
  const previewInput = inviteCodeSchema.isValidSync(form.values)
    ? inviteCodeSchema.cast(form.values)
    : null;
  const previewQuery = useActionQuery('previewGroupInvite', previewInput, { isTransient: true });
  return (
    <Screen title="Join a group" footer={<SubmitButton form={form} label="Join group" />}>
      <TextField
        label="Invite code"
        hint="Type the code, or paste the whole link."
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.fields.code}
      />
      {previewInput && (
        <QueryView query={previewQuery}>{(group) => <GroupBanner group={group} />}</QueryView>
      )}
    </Screen>
  );
}
