import type { TournamentFormat, TournamentSummary } from '@jabstep/shared';
import type { ReactNode } from 'react';
import { usePagedAction } from '../../lib/data/actions';
import { joinDetails } from '../../lib/format';
import { useAppNavigation } from '../../lib/routes';
import type { IconName } from '../../ui/Icon';
import { PagedList } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Tag } from '../../ui/Tag';
import { describeTournament, TOURNAMENT_STATUS_TAGS } from './tournamentText';

const FORMAT_ICONS: Record<TournamentFormat, IconName> = {
  bracket: 'tournament',
  round_robin: 'autorenew',
  ladder: 'stairs-up',
};

function TournamentRow({ tournament }: { tournament: TournamentSummary }) {
  const navigation = useAppNavigation();
  const { champion } = tournament;
  const statusTag = TOURNAMENT_STATUS_TAGS[tournament.status];
  return (
    <ListRow
      icon={FORMAT_ICONS[tournament.format]}
      title={tournament.name}
      subtitle={joinDetails(
        describeTournament(tournament),
        champion && `Won by ${champion.displayName}`,
      )}
      trailing={<Tag {...statusTag} />}
      accessibilityDetails={statusTag.label}
      onPress={() => navigation.push('Tournament', { tournamentId: tournament.id })}
    />
  );
}

export function TournamentList({ groupId, header }: { groupId: string; header: ReactNode }) {
  return (
    <PagedList
      query={usePagedAction('listTournaments', { groupId })}
      header={header}
      getItems={(page) => page.tournaments}
      renderItem={(tournament) => <TournamentRow tournament={tournament} />}
      empty={{
        icon: 'tournament',
        title: 'No tournaments yet',
        message: 'An admin can set up a bracket, a round robin or a ladder.',
      }}
    />
  );
}
