import { useAppNavigation } from '../../lib/routes';
import { IconButton } from '../../ui/Button';
import type { GameView } from './gamesApi';

export function ReportGameButton({ view }: { view: GameView }) {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="flag-outline"
      label="Report this game"
      onPress={() => navigation.push('Report', { player: view.opponent, gameId: view.game.id })}
    />
  );
}
