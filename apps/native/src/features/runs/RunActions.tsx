import type { RunSummary } from '@jabstep/shared';
import { useActionMutation } from '../../lib/data/actions';
import { showMenu } from '../../lib/menu';
import { useAppNavigation } from '../../lib/routes';
import { Button } from '../../ui/Button';
import { isUpcoming } from './runText';

export function HostActions({ run }: { run: RunSummary }) {
  const navigation = useAppNavigation();
  const cancellation = useActionMutation('cancelRun');
  const repetition = useActionMutation('repeatRun', ({ id }) =>
    navigation.replace('Run', { runId: id }),
  );
  const input = { runId: run.id };

  function confirmCancellation() {
    showMenu({
      title: 'Cancel this run?',
      message: 'Everyone who joined will be told.',
      cancelLabel: 'Keep it',
      options: [
        {
          label: 'Yes, cancel run',
          isDestructive: true,
          onPress: () => cancellation.mutate(input),
        },
      ],
    });
  }

  function showHostMenu() {
    showMenu({
      title: 'Your run',
      cancelLabel: 'Not now',
      options: [
        isUpcoming(run) && { label: 'Edit', onPress: () => navigation.push('RunForm', { run }) },
        { label: 'Repeat next week', onPress: () => repetition.mutate(input) },
        isUpcoming(run) && {
          label: 'Cancel run',
          isDestructive: true,
          onPress: confirmCancellation,
        },
      ],
    });
  }

  return (
    <Button
      label="Manage run"
      variant="outline"
      isBusy={cancellation.isPending || repetition.isPending}
      onPress={showHostMenu}
    />
  );
}

export function AttendanceButton({ run }: { run: RunSummary }) {
  const join = useActionMutation('joinRun');
  const leave = useActionMutation('leaveRun');
  const input = { runId: run.id };
  if (!isUpcoming(run)) return null;
  if (run.isAttending)
    return (
      <Button
        label="Leave run"
        variant="outline"
        isBusy={leave.isPending}
        onPress={() => leave.mutate(input)}
      />
    );
  const isFull = run.status === 'full';
  return (
    <Button
      label={isFull ? 'Run is full' : 'Join run'}
      isDisabled={isFull}
      isBusy={join.isPending}
      onPress={() => join.mutate(input)}
    />
  );
}
