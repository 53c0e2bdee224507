import type { PlayerSummary } from '@jabstep/shared';
import { Avatar } from '../../ui/Avatar';
import { PlayerLink } from '../../ui/PlayerLink';
import { Table } from '../../ui/Table';
import { StatusTag } from './StatusTag';

export function PlayerTable({ players }: { players: PlayerSummary[] }) {
  return (
    <Table headers={['Player', 'City', 'Credibility', 'Rating', 'Record', 'Status']}>
      {players.map((player) => (
        <tr key={player.id}>
          <td>
            <div className="flex items-center gap-3">
              <Avatar player={player} size={32} />
              <PlayerLink player={player} />
            </div>
          </td>
          <td className="text-dim">{player.homeCity}</td>
          <td className="font-bold">{player.credibility}</td>
          <td className="font-score text-xl">{player.rating}</td>
          <td>
            {player.wins}–{player.losses}
          </td>
          <td>
            <StatusTag player={player} />
          </td>
        </tr>
      ))}
    </Table>
  );
}
