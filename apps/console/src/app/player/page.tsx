import { PlayerScreen } from '../../features/players/PlayerScreen';

export const metadata = { title: 'Player' };

export default function PlayerPage() {
  return <PlayerScreen />;
}
