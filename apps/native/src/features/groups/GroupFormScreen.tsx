import { GROUP_TYPE_LABELS, GROUP_VISIBILITY_LABELS, groupDetailsSchema } from '@jabstep/shared';
import { useActionCaller } from '../../lib/data/actions';
import { useDiscardGuard, useForm } from '../../lib/forms';
import type { ScreenProps } from '../../lib/routes';
import { ChoiceField } from '../../ui/Choices';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { TextField } from '../../ui/TextField';

const VISIBILITY_HINTS = {
  open: 'Anyone can find the group, see its runs and join.',
  invite: 'Only members see the group. People join with a code from an admin.',
};

export function GroupFormScreen({ route, navigation }: ScreenProps<'GroupForm'>) {
  const { group } = route.params;
  const callAction = useActionCaller();
  const form = useForm({
    schema: groupDetailsSchema,
    initialValues: {
      name: group?.name ?? '',
      type: group?.type ?? 'crew',
      visibility: group?.visibility ?? 'invite',
    },
    async onSubmit(input) {
      if (group) {
        await callAction('updateGroup', { ...input, groupId: group.id });
        navigation.goBack();
      } else {
        const { id } = await callAction('createGroup', input);
        navigation.replace('Group', { groupId: id });
      }
    },
  });
  useDiscardGuard(form.hasUnsavedChanges);
  return (
    <Screen
      title={group ? 'Edit group' : 'New group'}
      footer={<SubmitButton form={form} label={group ? 'Save' : 'Create group'} />}
    >
      <TextField label="Group name" autoCapitalize="words" {...form.fields.name} />
      <ChoiceField label="Type" options={GROUP_TYPE_LABELS} {...form.fields.type} />
      <ChoiceField
        label="Who can join"
        options={GROUP_VISIBILITY_LABELS}
        hint={VISIBILITY_HINTS[form.values.visibility]}
        {...form.fields.visibility}
      />
    </Screen>
  );
}
