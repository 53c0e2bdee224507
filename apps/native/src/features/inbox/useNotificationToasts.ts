import { formatNotification } from '@jabstep/shared';
import { useEffect } from 'react';
import { usePlayerCardFetcher } from '../../lib/data/names';
import type { NotificationMessage } from '../../lib/notifier';
import { useAppNavigation } from '../../lib/routes';
import { useServices } from '../../lib/services';
import { showActionToast } from '../../lib/toast';
import { createNotificationAction } from './notificationRoutes';

export function useNotificationToasts(isEnabled: boolean): void {
  const navigation = useAppNavigation();
  const { notifier } = useServices();
  const fetchPlayerCard = usePlayerCardFetcher();
  useEffect(() => {
    if (!isEnabled) return;
    async function showNotification(message: NotificationMessage) {
      const actor = message.actorId
        ? await fetchPlayerCard(message.actorId).catch(() => undefined)
        : undefined;
      showActionToast({
        message: formatNotification(message.kind, actor?.displayName),
        action: {
          label: 'View',
          onPress: () => navigation.dispatch(createNotificationAction(message)),
        },
      });
    }
    return notifier.onMessage((message) => void showNotification(message));
  }, [isEnabled, notifier, navigation, fetchPlayerCard]);
}
