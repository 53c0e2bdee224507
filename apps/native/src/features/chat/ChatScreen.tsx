import { spacing } from '@jabstep/design-tokens';
import type { PlayerCard } from '@jabstep/shared';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { FlatList, StyleSheet } from 'react-native';
import { usePlayerCards } from '../../lib/data/names';
import { useMarkAsRead } from '../../lib/data/readMarks';
import { formatDate } from '../../lib/format';
import { showMenu } from '../../lib/menu';
import type { ScreenProps } from '../../lib/routes';
import { useOwnPlayer, useSession } from '../../lib/session';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/Layout';
import { InlineError } from '../../ui/Notice';
import { QueryView, Skeleton } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Composer } from './Composer';
import { MessageBubble, UnsentBubble } from './MessageBubbles';
import { useChatMessages, type StoredMessage } from './useChatMessages';
import { useUnsentMessages } from './useUnsentMessages';

function MemberChat({ route, navigation }: ScreenProps<'Chat'>) {
  const { groupId, groupName, isAdmin } = route.params;
  const { uid } = useSession();
  const { query, messages, loadOlderMessages, isLoadingOlder, deleteMessage } =
    useChatMessages(groupId);
  const { unsentMessages, sendingClientIds, sendMessage, discardMessage } =
    useUnsentMessages(groupId);
  useMarkAsRead(groupId, messages[0]?.createdAt);
  const { cardsById: authorsById, ...authorsQuery } = usePlayerCards(
    messages.map(({ authorId }) => authorId).filter((id) => id !== uid),
  );
  // A message stays hidden until its author is known not to be blocked.
  const visibleMessages = messages.filter(
    ({ authorId }) => authorId === uid || authorsById.get(authorId)?.isAvailable,
  );
  const undeliveredMessages = unsentMessages.filter(
    ({ clientId }) => !messages.some((message) => message.clientId === clientId),
  );

  function showMessageMenu({ id: messageId, text }: StoredMessage, author: PlayerCard | undefined) {
    showMenu({
      title: author?.displayName ?? 'Your message',
      options: [
        { label: 'Copy text', onPress: () => void setStringAsync(text ?? '') },
        author !== undefined && {
          label: 'View profile',
          onPress: () => navigation.push('Profile', { playerId: author.id }),
        },
        author !== undefined && {
          label: 'Report message',
          onPress: () => navigation.push('Report', { player: author, groupId, messageId }),
        },
        (!author || isAdmin) && {
          label: 'Delete message',
          isDestructive: true,
          onPress: () => deleteMessage(messageId),
        },
      ],
    });
  }

  function renderMessage(message: StoredMessage, previousMessage: StoredMessage | undefined) {
    const day = formatDate(message.createdAt);
    const author = authorsById.get(message.authorId);
    return (
      <Column>
        {(!previousMessage || formatDate(previousMessage.createdAt) !== day) && (
          <Text variant="label" color="dim" isCentered style={styles.day}>
            {day}
          </Text>
        )}
        <MessageBubble
          message={message}
          author={author}
          onPress={() => showMessageMenu(message, author)}
        />
      </Column>
    );
  }

  return (
    <Screen
      title={groupName}
      isScrollable={false}
      footer={<Composer onSend={(text) => sendMessage({ clientId: randomUUID(), text })} />}
    >
      {messages.length + undeliveredMessages.length === 0 && (
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="chat-outline"
              title="No messages yet"
              message="Say who is playing today."
            />
          )}
        </QueryView>
      )}
      <FlatList
        inverted
        data={visibleMessages}
        keyExtractor={(message) => message.id}
        renderItem={({ item, index }) => renderMessage(item, visibleMessages[index + 1])}
        ListHeaderComponent={
          <Column>
            <InlineError error={authorsQuery.error} onRetry={authorsQuery.refetch} />
            {undeliveredMessages.map((message) => (
              <UnsentBubble
                key={message.clientId}
                message={message}
                isSending={sendingClientIds.includes(message.clientId)}
                onRetry={() => sendMessage(message)}
                onDiscard={() => discardMessage(message)}
              />
            ))}
          </Column>
        }
        ListFooterComponent={
          isLoadingOlder || authorsQuery.isPending ? <Skeleton rowCount={1} /> : null
        }
        onEndReached={loadOlderMessages}
        onEndReachedThreshold={0.5}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

export function ChatScreen(props: ScreenProps<'Chat'>) {
  // The player document is live, so removal from the group closes the chat at once.
  if (useOwnPlayer().groupIds.includes(props.route.params.groupId))
    return <MemberChat {...props} />;
  return (
    <Screen title="Chat">
      <EmptyState
        icon="lock-outline"
        title="Members only"
        message="You are not a member of this group."
        action={{ label: 'Leave chat', onPress: () => props.navigation.popToTop() }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  day: { marginVertical: spacing.md },
});
