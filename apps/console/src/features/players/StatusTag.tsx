import type { PlayerSummary } from '@jabstep/shared';
import { Tag } from '../../ui/Tag';

export function StatusTag({ player }: { player: PlayerSummary }) {
  if (player.status === 'deleted') return <Tag>Deleted</Tag>;
  if (player.status === 'suspended') return <Tag color="down">Suspended</Tag>;
  return player.heldAt ? (
    <Tag color="ball">On hold</Tag>
  ) : (
    <span className="label py-0.75 text-up">Active</span>
  );
}
