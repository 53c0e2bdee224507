import { runScheduleSchema } from '@jabstep/shared';
import { useActionCaller } from '../../lib/data/actions';
import { getDeviceTimeZone } from '../../lib/format';
import { useDiscardGuard, useForm } from '../../lib/forms';
import type { ScreenProps } from '../../lib/routes';
import { DateTimeField } from '../../ui/DateTimeField';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { CourtField } from '../courts/CourtField';
import { ChallengeOpponent } from './ChallengeOpponent';
import { getDefaultStart } from './defaultStart';

export function ChallengeScreen({ route, navigation }: ScreenProps<'Challenge'>) {
  const { opponent } = route.params;
  const callAction = useActionCaller();
  const form = useForm({
    schema: runScheduleSchema,
    initialValues: {
      courtId: null as string | null,
      startsAt: getDefaultStart(),
      timeZone: getDeviceTimeZone(),
    },
    async onSubmit(input) {
      const { id } = await callAction('createChallenge', { ...input, playerId: opponent.id });
      navigation.replace('Run', { runId: id });
    },
  });
  useDiscardGuard(form.hasUnsavedChanges);
  return (
    <Screen title="New challenge" footer={<SubmitButton form={form} label="Send challenge" />}>
      <ChallengeOpponent opponentId={opponent.id} />
      <CourtField {...form.fields.courtId} />
      <DateTimeField label="Start" {...form.fields.startsAt} />
      <Text variant="caption" color="dim">
        Only {opponent.displayName} sees this. It lapses if they have not answered by the start.
      </Text>
    </Screen>
  );
}
