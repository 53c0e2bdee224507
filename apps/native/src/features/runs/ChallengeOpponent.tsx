import { useActionQuery } from '../../lib/data/actions';
import { usePlayerCard } from '../../lib/data/names';
import { PlayerRow } from '../../ui/PlayerRow';
import { Skeleton } from '../../ui/QueryView';
import { StakesPanel } from '../games/StakesPanel';

export function ChallengeOpponent({ opponentId }: { opponentId: string }) {
  const opponent = usePlayerCard(opponentId);
  const { data: preview } = useActionQuery('previewGame', { opponentId }, { isSilent: true });
  return (
    <>
      {opponent ? <PlayerRow player={opponent} /> : <Skeleton rowCount={1} />}
      <StakesPanel opponentId={opponentId} winChance={preview?.winChance} />
    </>
  );
}
