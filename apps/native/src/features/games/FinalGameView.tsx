import { useActionQuery } from '../../lib/data/actions';
import { useAppNavigation } from '../../lib/routes';
import { Button, LinkButton } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { RatingCounter } from '../../ui/RatingCounter';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { BadgeAward } from '../badges/BadgeAward';
import type { GameView } from './gamesApi';
import { RatingBreakdown } from './RatingBreakdown';
import { ReportGameButton } from './ReportGameButton';
import { Scoreboard } from './Scoreboard';
import { UnratedNotice } from './StakesPanel';

export function FinalGameView({ view }: { view: GameView }) {
  const navigation = useAppNavigation();
  const { game, opponent, ownScore, opponentScore, ratingDelta, isWinner } = view;
  const query = useActionQuery('explainGame', game.settledAt ? { gameId: game.id } : null);
  return (
    <Screen
      title="Final"
      headerRight={<ReportGameButton view={view} />}
      footer={
        <Row>
          <Button
            label="Share"
            variant="outline"
            isFlexible
            onPress={() =>
              navigation.push('ShareCard', {
                kind: 'result',
                opponentName: opponent.displayName,
                ownScore,
                opponentScore,
                ratingDelta,
              })
            }
          />
          {opponent.isAvailable && (
            <Button
              label="Run it back"
              isFlexible
              onPress={() => navigation.replace('LogGame', { opponent, courtId: game.courtId })}
            />
          )}
        </Row>
      }
    >
      <Scoreboard view={view} streak={query.data?.streakAfter} />
      {game.disputedAt && (
        <Notice icon="gavel" message="This game was disputed, and a moderator confirmed it." />
      )}
      {!game.countsForRating && <UnratedNotice />}
      <QueryView query={query}>
        {(explanation) => (
          <>
            {explanation.isReversed && (
              <Notice
                icon="gavel"
                color="ball"
                message="A moderator has since reversed this rating change."
              />
            )}
            {ratingDelta !== null && (
              <>
                <Column align="center">
                  <Text variant="label" color="dim">
                    New rating
                  </Text>
                  <RatingCounter
                    label="New rating"
                    initialRating={explanation.ratingBefore}
                    rating={explanation.ratingAfter}
                  />
                  <Text variant="stat" color={isWinner ? 'up' : 'down'}>
                    {isWinner ? '▲' : '▼'} {Math.abs(ratingDelta)}
                  </Text>
                </Column>
                <RatingBreakdown view={view} explanation={explanation} />
              </>
            )}
            {explanation.badges.map((badge) => (
              <BadgeAward key={badge.badgeKey} {...badge} />
            ))}
            <LinkButton label="How ratings work" onPress={() => navigation.push('RatingGuide')} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
