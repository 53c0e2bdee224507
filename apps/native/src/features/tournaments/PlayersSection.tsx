import { TOURNAMENT_SIZE, type TournamentStanding } from '@jabstep/shared';
import { useSession } from '../../lib/session';
import { IconButton } from '../../ui/Button';
import { Column } from '../../ui/Layout';
import { List } from '../../ui/List';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { AdminLinks } from './AdminLinks';
import type { SectionProps } from './sectionProps';
import { StandingRow } from './StandingRow';
import { TournamentOverview } from './TournamentOverview';
import { useConfirmWithdrawal } from './useConfirmWithdrawal';

function compareSeeds(first: TournamentStanding, second: TournamentStanding): number {
  return (first.seed ?? 0) - (second.seed ?? 0);
}

export function PlayersSection({ query, tournament }: Omit<SectionProps, 'onSelectMatch'>) {
  const { uid } = useSession();
  const confirmWithdrawal = useConfirmWithdrawal(tournament);
  const { status, playerCount } = tournament;
  const isAdmin = tournament.role === 'admin';

  function renderEntry(standing: TournamentStanding) {
    const { player, isWithdrawn } = standing;
    const canWithdraw = status !== 'finished' && !isWithdrawn && (isAdmin || player.id === uid);
    return (
      <StandingRow
        standing={standing}
        ordinal={standing.seed}
        detail={isWithdrawn ? 'Withdrawn' : undefined}
        trailing={player.profile && <Text variant="scoreSmall">{player.profile.rating}</Text>}
        actions={
          canWithdraw && (
            <IconButton
              icon="account-minus-outline"
              label={`Withdraw ${player.displayName}`}
              onPress={() => confirmWithdrawal(player)}
            />
          )
        }
      />
    );
  }

  return (
    <List
      query={query}
      header={
        <>
          <TournamentOverview tournament={tournament} />
          <Column>
            {isAdmin && <AdminLinks tournament={tournament} />}
            <Section
              title={
                status === 'draft' ? `Entered · ${playerCount} of ${TOURNAMENT_SIZE.max}` : 'Seeds'
              }
            />
          </Column>
        </>
      }
      getItems={({ standings }) => [...standings].sort(compareSeeds)}
      renderItem={renderEntry}
      empty={{
        icon: 'account-plus-outline',
        title: 'Nobody has entered yet',
        message: 'Enter, and share the tournament with your group.',
      }}
    />
  );
}
