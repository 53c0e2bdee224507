import { applyOpacity, colors, spacing } from '@jabstep/design-tokens';
import type { PlayerCard } from '@jabstep/shared';
import { StyleSheet } from 'react-native';
import { formatTime } from '../../lib/format';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import type { StoredMessage } from './useChatMessages';
import type { UnsentMessage } from './useUnsentMessages';

interface MessageBubbleProps {
  message: StoredMessage;
  /** `undefined` for the player's own messages. */
  author: PlayerCard | undefined;
  onPress: () => void;
}

export function MessageBubble({
  message: { text, createdAt },
  author,
  onPress,
}: MessageBubbleProps) {
  const time = formatTime(createdAt);
  const bubbleStyle = [styles.bubble, !author && styles.ownBubble];
  return (
    <Row gap="sm" align="flex-end" justify={author ? 'flex-start' : 'flex-end'} style={styles.row}>
      {author && <Avatar player={author} size={32} />}
      {text === null ? (
        <Column style={bubbleStyle}>
          <Text variant="caption" color="dim">
            Message deleted
          </Text>
        </Column>
      ) : (
        <Touchable
          label={`${author?.displayName ?? 'You'} at ${time}: ${text}`}
          onPress={onPress}
          onLongPress={onPress}
          style={bubbleStyle}
        >
          <Text variant="caption" color="dim">
            {author ? `${author.displayName} · ${time}` : time}
          </Text>
          <Text>{text}</Text>
        </Touchable>
      )}
    </Row>
  );
}

export function UnsentBubble({
  message,
  isSending,
  onRetry,
  onDiscard,
}: {
  message: UnsentMessage;
  isSending: boolean;
  onRetry: () => void;
  onDiscard: () => void;
}) {
  return (
    <Column align="flex-end" gap="xs" style={styles.row}>
      <Column style={[styles.bubble, styles.ownBubble]}>
        <Text variant="caption" color={isSending ? 'dim' : 'down'}>
          {isSending ? 'Sending…' : `Not sent. ${message.errorMessage ?? ''}`}
        </Text>
        <Text>{message.text}</Text>
      </Column>
      {!isSending && (
        <Row>
          <Button label="Discard" variant="outline" size="small" onPress={onDiscard} />
          <Button label="Retry" accessibilityLabel="Retry sending" size="small" onPress={onRetry} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: spacing.xs },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.raised,
  },
  ownBubble: { backgroundColor: applyOpacity('action', 0.14) },
});
