import type { RunSummary } from '@jabstep/shared';
import { useActionMutation } from '../../lib/data/actions';
import { showMenu } from '../../lib/menu';
import { useAppNavigation } from '../../lib/routes';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { ChallengeOpponent } from './ChallengeOpponent';
import { RunOverview } from './RunOverview';
import { describeChallengeStatus, isUpcoming } from './runText';

interface ChallengeViewProps {
  run: RunSummary;
  challenge: NonNullable<RunSummary['challenge']>;
}

function ChallengeActions({ run, challenge: { opponent, status } }: ChallengeViewProps) {
  const navigation = useAppNavigation();
  const answer = useActionMutation('answerChallenge');
  const departure = useActionMutation('leaveRun');
  const runId = run.id;

  function confirmCallOff() {
    showMenu({
      title: 'Call off the challenge?',
      cancelLabel: 'Keep it',
      options: [
        {
          label: 'Yes, call it off',
          isDestructive: true,
          onPress: () => departure.mutate({ runId }),
        },
      ],
    });
  }

  if (!run.isAttending) {
    return (
      <Row>
        <Button
          label="Decline"
          variant="outline"
          isFlexible
          isDisabled={answer.isPending}
          onPress={() => answer.mutate({ runId, isAccepted: false })}
        />
        <Button
          label="Accept"
          isFlexible
          isDisabled={answer.isPending}
          onPress={() => answer.mutate({ runId, isAccepted: true })}
        />
      </Row>
    );
  }
  return (
    <Row>
      <Button
        label="Call off"
        variant="outline"
        isFlexible
        isBusy={departure.isPending}
        onPress={confirmCallOff}
      />
      {status === 'accepted' && (
        <Button
          label="Log game"
          isFlexible
          onPress={() =>
            navigation.push('LogGame', { opponent, courtId: run.court?.id, challengeId: runId })
          }
        />
      )}
    </Row>
  );
}

export function ChallengeView({ run, challenge }: ChallengeViewProps) {
  return (
    <Screen
      title="Challenge"
      footer={
        isUpcoming(run) &&
        challenge.status !== 'lapsed' && <ChallengeActions run={run} challenge={challenge} />
      }
    >
      <RunOverview run={run} statusLabel={describeChallengeStatus(run)} />
      <ChallengeOpponent opponentId={challenge.opponent.id} />
    </Screen>
  );
}
