import { getEffectiveStatus } from '@jabstep/shared';
import { useActionQuery } from '../../lib/data/actions';
import { useAppNavigation } from '../../lib/routes';
import { useOwnPlayer } from '../../lib/session';
import { useNow } from '../../lib/useNow';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/Layout';
import { InlineError } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { GameRow } from '../games/GameRow';
import { useLatestGames } from '../games/gamesApi';
import { InboxButton } from '../inbox/InboxButton';
import { HoldNotice } from '../logGame/HoldNotice';
import { useRecentOpponents } from '../logGame/useRecentOpponents';
import { MatchupCard } from '../matchups/MatchupCard';
import { RecordTiles } from '../profile/RecordTiles';
import { useQueuedGames } from '../queue/GameQueueProvider';
import { QueuedGameCard } from '../queue/QueuedGameCard';
import { ConfirmationCard } from './ConfirmationCard';
import { RatingPanel } from './RatingPanel';
import { UpNextSection } from './UpNextSection';

export function HomeScreen() {
  const navigation = useAppNavigation();
  const player = useOwnPlayer();
  const now = useNow();
  const latestGamesQuery = useLatestGames();
  const summaryQuery = useActionQuery('getHome', {}, { isSilent: true });
  const summary = summaryQuery.data;
  // Stores the recent opponents now, so that Log Game has them without a connection.
  useRecentOpponents();

  const latestGames = latestGamesQuery.data ?? [];
  const gamesToConfirm = latestGames.filter(
    (game) => game.opponentId === player.id && getEffectiveStatus(game, now) === 'pending',
  );
  const openGames = latestGames.filter(
    (game) => game.resolvedAt === null && !gamesToConfirm.includes(game),
  );
  const closedGames = latestGames.filter((game) => game.resolvedAt !== null);
  // A listener can deliver a game before its send resolves and takes it off the queue.
  const queuedGames = useQueuedGames().filter(
    ({ input }) => !latestGames.some((game) => game.clientId === input.clientId),
  );
  const hasNoGames = latestGames.length + queuedGames.length === 0;
  const historyLink = { label: 'History', onPress: () => navigation.push('History', {}) };

  return (
    <Screen
      title="Jabstep"
      headerLeft={
        <IconButton
          icon="qrcode-scan"
          label="QR code"
          onPress={() => navigation.push('Qr', { mode: 'show' })}
        />
      }
      headerRight={<InboxButton />}
      footer={
        <Button label="Log game" icon="plus-thick" onPress={() => navigation.push('LogGame', {})} />
      }
    >
      {player.heldAt && <HoldNotice />}
      <RatingPanel cityRank={summary?.cityRank} />
      <RecordTiles credibility={player.credibility} record={player} />
      {queuedGames.map((item) => (
        <QueuedGameCard key={item.input.clientId} item={item} />
      ))}
      {gamesToConfirm.length > 0 && (
        <Section title={`To confirm · ${gamesToConfirm.length}`}>
          <Column gap="sm">
            {gamesToConfirm.map((game) => (
              <ConfirmationCard key={game.id} game={game} />
            ))}
          </Column>
        </Section>
      )}
      {openGames.length > 0 && (
        <Section title="Waiting" link={closedGames.length === 0 ? historyLink : undefined}>
          {openGames.map((game) => (
            <GameRow key={game.id} game={game} />
          ))}
        </Section>
      )}
      <InlineError error={summaryQuery.error} onRetry={summaryQuery.refetch} />
      {summary && <UpNextSection summary={summary} />}
      {hasNoGames && (
        <QueryView query={latestGamesQuery}>
          {() => (
            <EmptyState
              icon="basketball-hoop-outline"
              title="No games yet"
              message="Play someone one-on-one, log the score, and have them confirm it."
            />
          )}
        </QueryView>
      )}
      {summary?.matchups.map((matchup) => (
        <Section
          key={matchup.id}
          title="Best matchup"
          link={{ label: 'More matchups', onPress: () => navigation.push('Matchups') }}
        >
          <MatchupCard matchup={matchup} />
        </Section>
      ))}
      {closedGames.length > 0 && (
        <Section title="Recent games" link={historyLink}>
          {closedGames.map((game) => (
            <GameRow key={game.id} game={game} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
