import { REPORT_REASON_LABELS, reportPlayerSchema, type ReportReason } from '@jabstep/shared';
import { useActionCaller } from '../../lib/data/actions';
import { useDiscardGuard, useForm } from '../../lib/forms';
import type { ScreenProps } from '../../lib/routes';
import { useServices } from '../../lib/services';
import { ChoiceField } from '../../ui/Choices';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { TextField } from '../../ui/TextField';

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>) {
  const { player, ...evidence } = route.params;
  const { device } = useServices();
  const callAction = useActionCaller();
  const blankFields: { reason: ReportReason | ''; note: string } = { reason: '', note: '' };
  const form = useForm({
    schema: reportPlayerSchema,
    initialValues: { ...evidence, playerId: player.id, ...blankFields },
    async onSubmit(input) {
      await callAction('reportPlayer', input);
      device.showToast('Report sent. A moderator will review it.');
      navigation.goBack();
    },
  });
  useDiscardGuard(form.hasUnsavedChanges);
  return (
    <Screen title="Report" footer={<SubmitButton form={form} label="Send report" />}>
      <Notice
        icon="flag-outline"
        message={`You are reporting ${evidence.messageId ? 'a message from ' : ''}${player.displayName}. They will not learn who sent the report.`}
      />
      <ChoiceField label="Reason" options={REPORT_REASON_LABELS} {...form.fields.reason} />
      <TextField
        label="Note (optional)"
        hint="What happened? Up to 500 characters."
        multiline
        {...form.fields.note}
      />
    </Screen>
  );
}
