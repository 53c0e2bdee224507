import type { ProfileView } from '@jabstep/shared';
import { useAppNavigation } from '../../lib/routes';
import { useSession } from '../../lib/session';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { BadgeGrid } from '../badges/BadgeLists';
import { ResultRow } from '../games/GameRow';

const PRIVATE_NOTICE = <Notice icon="lock-outline" color="dim" message="Private" />;

export function ProfileSections({ view: { id, badges, recentGames } }: { view: ProfileView }) {
  const navigation = useAppNavigation();
  const { uid } = useSession();

  function createOpenHandler(gameId: string, opponentId: string | null) {
    if (id === uid || opponentId === uid) return () => navigation.push('Game', { gameId });
    return opponentId ? () => navigation.push('Profile', { playerId: opponentId }) : undefined;
  }

  return (
    <>
      <Section title="Badges">{badges ? <BadgeGrid counts={badges} /> : PRIVATE_NOTICE}</Section>
      <Section title="Recent games">
        {recentGames?.map((game) => (
          <ResultRow
            key={game.id}
            {...game}
            status="confirmed"
            onPress={createOpenHandler(game.id, game.opponentId)}
          />
        )) ?? PRIVATE_NOTICE}
        {recentGames?.length === 0 && <Text color="dim">No confirmed games yet.</Text>}
      </Section>
    </>
  );
}
