import { RUN_CAPACITY, runDetailsSchema } from '@jabstep/shared';
import { useActionCaller } from '../../lib/data/actions';
import { getDeviceTimeZone } from '../../lib/format';
import { useDiscardGuard, useForm } from '../../lib/forms';
import type { ScreenProps } from '../../lib/routes';
import { DateTimeField } from '../../ui/DateTimeField';
import { Screen } from '../../ui/Screen';
import { StepperField } from '../../ui/Stepper';
import { SubmitButton } from '../../ui/SubmitButton';
import { TextField } from '../../ui/TextField';
import { CourtField } from '../courts/CourtField';
import { getDefaultStart } from './defaultStart';

const DEFAULT_CAPACITY = 10;

export function RunFormScreen({ route, navigation }: ScreenProps<'RunForm'>) {
  const { run, courtId, groupId } = route.params;
  const callAction = useActionCaller();
  const form = useForm({
    schema: runDetailsSchema,
    initialValues: {
      courtId: run?.court?.id ?? courtId ?? null,
      startsAt: run?.startsAt ?? getDefaultStart(),
      timeZone: run?.timeZone ?? getDeviceTimeZone(),
      capacity: run?.capacity ?? DEFAULT_CAPACITY,
      minRating: String(run?.minRating ?? ''),
    },
    async onSubmit(input) {
      if (run) {
        await callAction('updateRun', { ...input, runId: run.id });
        navigation.goBack();
      } else {
        const { id } = await callAction('createRun', { ...input, groupId });
        navigation.replace('Run', { runId: id });
      }
    },
  });
  useDiscardGuard(form.hasUnsavedChanges);
  return (
    <Screen
      title={run ? 'Edit run' : 'Create run'}
      footer={<SubmitButton form={form} label={run ? 'Save' : 'Post run'} />}
    >
      <CourtField {...form.fields.courtId} />
      <DateTimeField label="Start" {...form.fields.startsAt} />
      <StepperField
        label="Capacity"
        hint="You take one of the places."
        {...RUN_CAPACITY}
        {...form.fields.capacity}
      />
      <TextField
        label="Minimum rating"
        placeholder="All levels"
        hint="Optional. New players start at 1000."
        inputMode="numeric"
        {...form.fields.minRating}
      />
    </Screen>
  );
}
