import {
  DEFAULT_SLOT_SETTINGS,
  HOOP_COUNT,
  MATCH_MINUTES,
  TOURNAMENT_FORMAT_LABELS,
  tournamentDetailsSchema,
  type TournamentDetails,
} from '@jabstep/shared';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useActionCaller, useActionQuery } from '../../lib/data/actions';
import { getDeviceTimeZone } from '../../lib/format';
import { useDiscardGuard, useForm } from '../../lib/forms';
import { useAppNavigation, type ScreenProps } from '../../lib/routes';
import { ChoiceField } from '../../ui/Choices';
import { DateTimeField } from '../../ui/DateTimeField';
import { QueryFallback } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { StepperField } from '../../ui/Stepper';
import { SubmitButton } from '../../ui/SubmitButton';
import { TextField } from '../../ui/TextField';
import { FORMAT_DESCRIPTIONS } from './tournamentText';

const CALENDAR_DATE_FORMAT = 'yyyy-MM-dd';

function TournamentForm({ groupId, draft }: { groupId: string; draft?: TournamentDetails }) {
  const navigation = useAppNavigation();
  const callAction = useActionCaller();
  const form = useForm({
    schema: tournamentDetailsSchema,
    initialValues: {
      name: draft?.name ?? '',
      format: draft?.format ?? 'bracket',
      startsOn: draft?.startsOn ?? lightFormat(addDays(new Date(), 1), CALENDAR_DATE_FORMAT),
      startTime: draft?.startTime ?? DEFAULT_SLOT_SETTINGS.startTime,
      timeZone: draft?.timeZone ?? getDeviceTimeZone(),
      matchMinutes: draft?.matchMinutes ?? DEFAULT_SLOT_SETTINGS.matchMinutes,
      hoopCount: draft?.hoopCount ?? DEFAULT_SLOT_SETTINGS.hoopCount,
    },
    async onSubmit(details) {
      if (draft) {
        await callAction('updateTournament', { ...details, tournamentId: draft.id });
        navigation.goBack();
      } else {
        const { id } = await callAction('createTournament', { ...details, groupId });
        navigation.replace('Tournament', { tournamentId: id });
      }
    },
  });
  useDiscardGuard(form.hasUnsavedChanges);

  // The picker's instant only carries a wall-clock date and time, which apply in `timeZone`.
  const pickerInstant = parseISO(`${form.values.startsOn}T${form.values.startTime}`);
  function changeStart(instant: string) {
    form.setFields({
      startsOn: lightFormat(instant, CALENDAR_DATE_FORMAT),
      startTime: lightFormat(instant, 'HH:mm'),
    });
  }

  return (
    <Screen
      title={draft ? 'Edit tournament' : 'New tournament'}
      footer={<SubmitButton form={form} label={draft ? 'Save' : 'Create tournament'} />}
    >
      <TextField label="Tournament name" autoCapitalize="words" {...form.fields.name} />
      <ChoiceField
        label="Format"
        options={TOURNAMENT_FORMAT_LABELS}
        hint={FORMAT_DESCRIPTIONS[form.values.format]}
        {...form.fields.format}
      />
      <DateTimeField
        label="Start"
        value={pickerInstant.toISOString()}
        onChange={changeStart}
        error={form.fields.startsOn.error}
      />
      <StepperField
        label="Minutes per match"
        step={5}
        {...MATCH_MINUTES}
        {...form.fields.matchMinutes}
      />
      <StepperField
        label="Hoops"
        hint="One match per hoop at a time. Matches that do not fit before midnight move to the next day."
        {...HOOP_COUNT}
        {...form.fields.hoopCount}
      />
    </Screen>
  );
}

export function TournamentFormScreen({ route }: ScreenProps<'TournamentForm'>) {
  const { groupId, tournamentId } = route.params;
  const query = useActionQuery('getTournament', tournamentId ? { tournamentId } : null);
  const draft = query.data;
  if (!tournamentId || draft) return <TournamentForm groupId={groupId} draft={draft} />;
  return (
    <Screen title="Edit tournament">
      <QueryFallback query={query} />
    </Screen>
  );
}
