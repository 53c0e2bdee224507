import { DISPUTE_PENALTY, disputeGameSchema } from '@jabstep/shared';
import { useActionCaller } from '../../lib/data/actions';
import { useDiscardGuard, useForm } from '../../lib/forms';
import type { ScreenProps } from '../../lib/routes';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { TextField } from '../../ui/TextField';

export function DisputeScreen({ route, navigation }: ScreenProps<'Dispute'>) {
  const callAction = useActionCaller();
  const form = useForm({
    schema: disputeGameSchema,
    initialValues: { gameId: route.params.gameId, reason: '' },
    async onSubmit(input) {
      await callAction('disputeGame', input);
      navigation.goBack();
    },
  });
  useDiscardGuard(form.hasUnsavedChanges);
  return (
    <Screen title="Dispute" footer={<SubmitButton form={form} label="Send dispute" />}>
      <TextField
        label="What is wrong?"
        hint="Up to 200 characters. Your opponent sees this too."
        multiline
        {...form.fields.reason}
      />
      <Notice
        icon="gavel"
        message={`A moderator decides. Whoever the ruling goes against loses ${DISPUTE_PENALTY} credibility. For a simple typo, ask your opponent to withdraw the game instead.`}
      />
    </Screen>
  );
}
