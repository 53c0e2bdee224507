import type { PlayerLabel } from '@jabstep/shared';
import Link from 'next/link';
import { getPlayerPath } from '../lib/routes';

export function PlayerLink({ player }: { player: PlayerLabel }) {
  return (
    <Link href={getPlayerPath(player.id)} className="font-bold text-action hover:underline">
      <bdi>{player.displayName}</bdi>
    </Link>
  );
}
