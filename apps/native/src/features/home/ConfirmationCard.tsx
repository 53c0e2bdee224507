import { useAppNavigation } from '../../lib/routes';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { useGameView, type StoredGame } from '../games/gamesApi';
import { describeExpiry, describeResult } from '../games/gameText';

export function ConfirmationCard({ game }: { game: StoredGame }) {
  const navigation = useAppNavigation();
  const { opponent, ownScore, opponentScore, now } = useGameView(game);
  const result = describeResult(opponent.displayName, ownScore, opponentScore);
  return (
    <Panel accent="action">
      <Row gap="md">
        <Avatar player={opponent} />
        <Column isFlexible>
          <Text variant="strong">{result}</Text>
          <Text variant="caption" color="dim">
            Pending · {describeExpiry(game.createdAt, now)}
          </Text>
        </Column>
        <Button
          label="Review"
          accessibilityLabel={`Review: ${result}`}
          size="small"
          onPress={() => navigation.push('Game', { gameId: game.id })}
        />
      </Row>
    </Panel>
  );
}
