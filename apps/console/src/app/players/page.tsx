import { PlayersScreen } from '../../features/players/PlayersScreen';

export const metadata = { title: 'Players' };

export default function PlayersPage() {
  return <PlayersScreen />;
}
