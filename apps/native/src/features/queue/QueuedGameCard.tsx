import { deriveGameId } from '@jabstep/shared';
import { useState } from 'react';
import { usePlayerCard } from '../../lib/data/names';
import { useSession } from '../../lib/session';
import { Avatar } from '../../ui/Avatar';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button, LinkButton } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { ConfirmCode } from '../games/ConfirmCode';
import { describeResult } from '../games/gameText';
import { isStalled, type QueuedGame } from './gameQueue';
import { useGameQueue } from './GameQueueProvider';

export function QueuedGameCard({ item }: { item: QueuedGame }) {
  const queue = useGameQueue();
  const { uid } = useSession();
  const [isCodeOpen, setIsCodeOpen] = useState(false);
  const { clientId, opponentId, reporterScore, opponentScore } = item.input;
  const opponent = usePlayerCard(opponentId) ?? { id: opponentId, displayName: item.opponentName };
  const problem =
    item.refusalMessage ?? (isStalled(item) ? 'Something keeps going wrong on our side.' : null);
  const color = problem ? 'down' : 'ball';
  return (
    <Panel accent={color}>
      <Row gap="md">
        <Avatar player={opponent} />
        <Column isFlexible>
          <Text variant="strong">
            {describeResult(opponent.displayName, reporterScore, opponentScore)}
          </Text>
          <Text variant="caption" color="dim">
            {problem ?? 'Saved. It sends as soon as you have signal.'}
          </Text>
        </Column>
        <Tag label={problem ? 'Not sent' : 'Queued'} color={color} />
      </Row>
      {!problem && <LinkButton label="Show confirm code" onPress={() => setIsCodeOpen(true)} />}
      {isCodeOpen && (
        <BottomSheet title="Confirm code" onClose={() => setIsCodeOpen(false)}>
          <ConfirmCode gameId={deriveGameId(uid, clientId)} opponentName={opponent.displayName} />
        </BottomSheet>
      )}
      {problem && (
        <Row justify="flex-end">
          {!item.refusalMessage && (
            <Button label="Retry" size="small" onPress={() => void queue.retry(clientId)} />
          )}
          <Button
            label={item.refusalMessage ? 'Dismiss' : 'Discard'}
            variant="outline"
            size="small"
            onPress={() => void queue.remove(clientId)}
          />
        </Row>
      )}
    </Panel>
  );
}
