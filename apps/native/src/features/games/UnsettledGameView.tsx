import type { CancelReason } from '@jabstep/shared';
import { useActionMutation } from '../../lib/data/actions';
import { showMenu } from '../../lib/menu';
import { useAppNavigation } from '../../lib/routes';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { ConfirmCode } from './ConfirmCode';
import type { GameView } from './gamesApi';
import { describeExpiry } from './gameText';
import { ReportGameButton } from './ReportGameButton';
import { Scoreboard } from './Scoreboard';

const CANCEL_EXPLANATIONS: Record<CancelReason, string> = {
  withdrawn: 'This game was withdrawn.',
  duplicate: 'You both logged this game, so only the other copy counts.',
  unavailable: 'This game was cancelled because a player became unavailable.',
  moderator: 'A moderator reviewed the dispute and cancelled this game.',
};

function describeStatus({ status, game, opponent, now }: GameView): string {
  if (status === 'pending')
    return `Waiting for ${opponent.displayName} to confirm. ${describeExpiry(game.createdAt, now)}.`;
  if (status === 'disputed')
    return 'A moderator will decide this game. Ratings stay as they are until then.';
  if (status === 'expired') return 'Nobody answered within 72 hours, so this game does not count.';
  return CANCEL_EXPLANATIONS[game.cancelReason ?? 'withdrawn'];
}

/** A game that waits for the opponent or a moderator, or that ended without a result. */
export function UnsettledGameView({ view }: { view: GameView }) {
  const navigation = useAppNavigation();
  const { game, opponent } = view;
  const withdrawal = useActionMutation('withdrawGame');
  const isPending = view.status === 'pending';

  function confirmWithdrawal() {
    showMenu({
      title: 'Withdraw this game?',
      message: 'It will not count for either of you.',
      options: [
        {
          label: 'Withdraw game',
          isDestructive: true,
          onPress: () => withdrawal.mutate({ gameId: game.id }),
        },
      ],
    });
  }

  return (
    <Screen
      title="Game"
      headerRight={<ReportGameButton view={view} />}
      footer={
        isPending && (
          <Row>
            <Button
              label="Withdraw"
              variant="outline"
              isFlexible
              isBusy={withdrawal.isPending}
              onPress={confirmWithdrawal}
            />
            <Button
              label="Run it back"
              isFlexible
              onPress={() => navigation.replace('LogGame', { opponent, courtId: game.courtId })}
            />
          </Row>
        )
      }
    >
      <Scoreboard view={view} />
      <Notice message={describeStatus(view)} />
      {game.disputeReason && (
        <Section title="Reason for the dispute">
          <Text>{game.disputeReason}</Text>
        </Section>
      )}
      {isPending && <ConfirmCode gameId={game.id} opponentName={opponent.displayName} />}
    </Screen>
  );
}
