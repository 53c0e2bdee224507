import { formatSignedNumber, isTwinGame, type BadgeKey, type Game } from '@jabstep/shared';
import { useState } from 'react';
import { useActionMutation } from '../../lib/data/actions';
import { useLiveQuery } from '../../lib/data/live';
import { formatTime } from '../../lib/format';
import { playSuccessHaptic } from '../../lib/haptics';
import { useAppNavigation } from '../../lib/routes';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { EndorsementPicker } from './EndorsementPicker';
import { createGamesQuery, type GameView } from './gamesApi';
import { describeExpiry } from './gameText';
import { ReportGameButton } from './ReportGameButton';
import { Scoreboard } from './Scoreboard';
import { UnratedNotice, useStakes } from './StakesPanel';

const TWIN_CANDIDATE_COUNT = 12;

function TwinGameNotice({ view: { game, now } }: { view: GameView }) {
  const navigation = useAppNavigation();
  const { data: pairGames } = useLiveQuery<Game>(
    createGamesQuery(game.opponentId, TWIN_CANDIDATE_COUNT, { opponentId: game.reporterId }),
  );
  const merge = useActionMutation('mergeGames', ({ keptGameId }) =>
    navigation.replace('Game', { gameId: keptGameId }),
  );
  const twin = pairGames?.find((candidate) => isTwinGame(game, candidate, now));
  if (!twin) return null;
  return (
    <Notice
      icon="content-duplicate"
      color="ball"
      message={`You logged this score too, at ${formatTime(twin.playedAt)}. If it was one game, count it once.`}
      action={
        <Button
          label="Same game"
          size="small"
          isBusy={merge.isPending}
          onPress={() => merge.mutate({ gameId: game.id, twinGameId: twin.id })}
        />
      }
    />
  );
}

export function ConfirmGameView({ view }: { view: GameView }) {
  const navigation = useAppNavigation();
  const { game, opponent, isWinner, now } = view;
  const [endorsements, setEndorsements] = useState<BadgeKey[]>([]);
  const confirmation = useActionMutation('confirmGame', playSuccessHaptic);
  const { isRated, stakes } = useStakes(opponent.id);
  return (
    <Screen
      title="Confirm game"
      headerRight={<ReportGameButton view={view} />}
      footer={
        <Row>
          <Button
            label="Dispute"
            variant="outline"
            isFlexible
            onPress={() => navigation.push('Dispute', { gameId: game.id })}
          />
          <Button
            label="Confirm"
            isFlexible
            isBusy={confirmation.isPending || confirmation.isSuccess}
            onPress={() => confirmation.mutate({ gameId: game.id, endorsements })}
          />
        </Row>
      }
    >
      <Scoreboard view={view} />
      <Text color="dim">
        {opponent.displayName} says you {isWinner ? 'won' : 'lost'}. Nothing counts until you
        confirm. {describeExpiry(game.createdAt, now)}.
      </Text>
      <TwinGameNotice view={view} />
      {!isRated && <UnratedNotice />}
      {isRated && stakes && (
        <Notice
          icon="swap-vertical"
          message={`Confirming moves your rating by ${formatSignedNumber(isWinner ? stakes.winDelta : stakes.lossDelta)} and builds your credibility.`}
        />
      )}
      <Section title={`Endorse ${opponent.displayName}`}>
        <EndorsementPicker value={endorsements} onChange={setEndorsements} />
      </Section>
    </Screen>
  );
}
