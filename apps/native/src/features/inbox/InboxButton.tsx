import type { NotificationRecord } from '@jabstep/shared';
import { useLiveQuery } from '../../lib/data/live';
import { useHasUnread } from '../../lib/data/readMarks';
import { createNotificationsQuery } from '../../lib/notifier';
import { useAppNavigation } from '../../lib/routes';
import { useSession } from '../../lib/session';
import { IconButton } from '../../ui/Button';

export function InboxButton() {
  const navigation = useAppNavigation();
  const { data } = useLiveQuery<NotificationRecord>(createNotificationsQuery(useSession().uid, 1));
  const hasUnread = useHasUnread('inbox', data?.[0]?.createdAt);
  return (
    <IconButton
      icon="bell-outline"
      label="Inbox"
      hasUnread={hasUnread}
      onPress={() => navigation.push('Inbox')}
    />
  );
}
