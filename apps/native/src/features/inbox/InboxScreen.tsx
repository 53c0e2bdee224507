import {
  formatNotification,
  NOTIFICATION_TEMPLATES,
  type NotificationRecord,
  type NotificationSubject,
} from '@jabstep/shared';
import { usePagedQuery } from '../../lib/data/live';
import { usePlayerCard } from '../../lib/data/names';
import { useMarkAsRead } from '../../lib/data/readMarks';
import { formatDateTime } from '../../lib/format';
import { createNotificationsQuery, type NotificationMessage } from '../../lib/notifier';
import { useAppNavigation, type ScreenProps } from '../../lib/routes';
import { useSession } from '../../lib/session';
import type { IconName } from '../../ui/Icon';
import { PagedList } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { createNotificationAction } from './notificationRoutes';

const PAGE_SIZE = 20;

const SUBJECT_ICONS: Record<NotificationSubject, IconName> = {
  game: 'basketball',
  player: 'account-plus-outline',
  run: 'calendar-clock-outline',
  group: 'account-group-outline',
  tournament: 'tournament',
  standing: 'gavel',
};

function NotificationRow({ message }: { message: NotificationMessage }) {
  const navigation = useAppNavigation();
  const actor = usePlayerCard(message.actorId);
  return (
    <ListRow
      icon={SUBJECT_ICONS[NOTIFICATION_TEMPLATES[message.kind].subject]}
      title={formatNotification(message.kind, actor?.displayName)}
      subtitle={formatDateTime(message.createdAt)}
      onPress={() => navigation.dispatch(createNotificationAction(message))}
    />
  );
}

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>) {
  const query = usePagedQuery<NotificationRecord>(
    createNotificationsQuery(useSession().uid, PAGE_SIZE),
  );
  useMarkAsRead('inbox', query.data?.pages[0]?.[0]?.createdAt);
  return (
    <Screen title="Inbox" isScrollable={false}>
      <PagedList
        query={query}
        getItems={(page) => page}
        renderItem={(message) => <NotificationRow message={message} />}
        empty={{
          icon: 'bell-outline',
          title: 'All quiet',
          message: 'Results, challenges and friend requests show up here.',
          action: { label: 'Find a matchup', onPress: () => navigation.push('Matchups') },
        }}
      />
    </Screen>
  );
}
